// Model-written samples: places between the Appalachians and the Rocky Mountains. Positions are approximate.

export const CENTRAL_PLACES = [
  {
    title: 'Edmund Pettus Bridge',
    category: 'historical_marker',
    location: { lat: 32.4056, lng: -87.0186, locality: 'Selma', region: 'Alabama' },
    text: "State troopers and a sheriff's posse attacked voting rights marchers at this bridge on March 7, 1965. The Voting Rights Act became law five months later.",
  },
  {
    title: 'Lorraine Motel',
    category: 'historical_marker',
    location: { lat: 35.1345, lng: -90.0576, locality: 'Memphis', region: 'Tennessee' },
    text: 'The Lorraine welcomed Black travelers during segregation. Dr. Martin Luther King Jr. was assassinated on its balcony on April 4, 1968. It is now the National Civil Rights Museum.',
  },
  {
    title: 'Congo Square',
    category: 'interpretive_sign',
    location: { lat: 29.9611, lng: -90.0686, locality: 'New Orleans', region: 'Louisiana' },
    text: 'Enslaved and free people of African descent gathered here on Sundays to trade, drum and dance. Their music helped to shape jazz.',
  },
  {
    title: 'Little Rock Central High School',
    category: 'park_site',
    location: { lat: 34.7367, lng: -92.2989, locality: 'Little Rock', region: 'Arkansas' },
    text: 'Nine Black students integrated this school in September 1957. President Eisenhower sent the 101st Airborne Division to escort them past hostile crowds.',
  },
  {
    title: 'Hot Springs of Arkansas',
    category: 'hot_spring',
    location: { lat: 34.514, lng: -93.053, locality: 'Hot Springs', region: 'Arkansas' },
    text: 'Rain that fell about 4,000 years ago comes out of this mountainside at a scalding 143°F. Congress set the springs aside in 1832, and they became a national park in 1921.',
  },
  {
    title: 'Gateway Arch',
    category: 'park_site',
    location: { lat: 38.6247, lng: -90.1848, locality: 'St. Louis', region: 'Missouri' },
    text: "Eero Saarinen's stainless steel arch is 630 feet tall and just as wide. Its last section was set in place in October 1965.",
  },
  {
    title: 'Cahokia Mounds',
    category: 'park_site',
    location: { lat: 38.6605, lng: -90.062, locality: 'Collinsville', region: 'Illinois' },
    text: 'Around the year 1100 this was the largest city north of Mexico. Its Mississippian builders raised about 120 earthen mounds, and the greatest stands 100 feet high.',
  },
  {
    title: 'Chicago Water Tower',
    category: 'historical_marker',
    location: { lat: 41.8972, lng: -87.6244, locality: 'Chicago', region: 'Illinois' },
    text: 'William W. Boyington designed this limestone tower, completed in 1869. It was one of the few buildings in the path of the Great Fire of 1871 to survive.',
  },
  {
    title: 'Fort Mackinac',
    category: 'historical_marker',
    location: { lat: 45.8522, lng: -84.6175, locality: 'Mackinac Island', region: 'Michigan' },
    text: 'The British built this fort on a bluff above the straits during the American Revolution. They handed it over in 1796 and took it back by surprise in 1812.',
  },
  {
    title: 'Mammoth Cave',
    category: 'park_site',
    location: { lat: 37.1875, lng: -86.1035, locality: 'Mammoth Cave', region: 'Kentucky' },
    text: 'More than 400 miles of passages make this the longest known cave in the world. Stephen Bishop, an enslaved guide, explored and mapped many of its early routes.',
  },
  {
    title: 'Chimney Rock',
    category: 'interpretive_sign',
    location: { lat: 41.7036, lng: -103.3483, locality: 'Bayard', region: 'Nebraska' },
    text: 'This spire above the North Platte valley was a landmark on the Oregon, California and Mormon trails. Emigrants could see it for days before they reached it.',
  },
  {
    title: 'Fort Laramie',
    category: 'park_site',
    location: { lat: 42.203, lng: -104.557, locality: 'Fort Laramie', region: 'Wyoming' },
    text: 'Founded as a fur trading post in 1834, the fort was bought by the Army in 1849. Treaties with the nations of the northern Plains in 1851 and 1868 bear its name.',
  },
  {
    title: 'Little Bighorn Battlefield',
    category: 'park_site',
    location: { lat: 45.5703, lng: -107.4275, locality: 'Crow Agency', region: 'Montana' },
    text: 'Lakota, Northern Cheyenne and Arapaho warriors defeated the Seventh Cavalry here on June 25 and 26, 1876. A memorial to the Native people who fought was dedicated in 2003.',
  },
  {
    title: 'Serpent Mound',
    category: 'park_site',
    location: { lat: 39.0253, lng: -83.4302, locality: 'Peebles', region: 'Ohio' },
    text: 'Ancient Native builders shaped this earthen snake, which winds for about a quarter of a mile along a bluff. Archaeologists still debate its age.',
  },
  {
    title: 'Lincoln Home',
    category: 'park_site',
    location: { lat: 39.7973, lng: -89.645, locality: 'Springfield', region: 'Illinois' },
    text: 'Abraham and Mary Lincoln bought this house in 1844 and lived in it until they left for Washington in 1861. It is the only house he ever owned.',
  },
  {
    title: 'Mississippi Headwaters',
    category: 'interpretive_sign',
    location: { lat: 47.2397, lng: -95.2075, locality: 'Lake Itasca', region: 'Minnesota' },
    text: 'The Mississippi River leaves Lake Itasca here as a shallow stream. An Ojibwe guide, Ozaawindib, led Henry Schoolcraft to the lake in 1832.',
  },
  {
    title: 'Monroe Elementary School',
    category: 'park_site',
    location: { lat: 39.038, lng: -95.6764, locality: 'Topeka', region: 'Kansas' },
    text: "Linda Brown attended this segregated school. Her father's lawsuit gave its name to Brown v. Board of Education, the 1954 ruling against segregation in public schools.",
  },
  {
    title: 'Greenwood District',
    category: 'historical_marker',
    location: { lat: 36.16, lng: -95.9865, locality: 'Tulsa', region: 'Oklahoma' },
    text: 'Greenwood was so prosperous that it became known as Black Wall Street. A white mob burned it and killed many of its people on May 31 and June 1, 1921. Survivors rebuilt it.',
  },
  {
    title: 'Mount Rushmore',
    category: 'park_site',
    location: { lat: 43.8791, lng: -103.4591, locality: 'Keystone', region: 'South Dakota' },
    text: "Gutzon Borglum's crews carved four presidents into this granite between 1927 and 1941. The Black Hills are sacred to the Lakota, from whom the United States took them in breach of a treaty.",
  },
];
