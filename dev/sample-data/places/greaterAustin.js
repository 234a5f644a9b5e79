// Model-written samples: places in Austin outside downtown. Positions are approximate.

export const GREATER_AUSTIN_PLACES = [
  {
    title: 'Treaty Oak',
    category: 'historical_marker',
    location: { lat: 30.2714, lng: -97.7556, locality: 'Austin', region: 'Texas' },
    text: 'This live oak, thought to be about 500 years old, is the last of a grove called the Council Oaks. It was deliberately poisoned in 1989 and lost much of its crown, but it survived and bore acorns again in 1997.',
  },
  {
    title: 'French Legation',
    category: 'historical_marker',
    location: { lat: 30.267, lng: -97.7322, locality: 'Austin', region: 'Texas' },
    text: "This house was built in 1840-41 for Alphonse Dubois, France's representative to the Republic of Texas. His quarrel with an innkeeper over some trespassing hogs is remembered as the Pig War.",
  },
  {
    title: 'Texas State Cemetery',
    category: 'historical_marker',
    location: { lat: 30.2662, lng: -97.727, locality: 'Austin', region: 'Texas' },
    text: 'Edward Burleson was the first person buried here, in 1851. The graves of Stephen F. Austin, Barbara Jordan and Ann Richards lie among those of many other Texas leaders.',
  },
  {
    title: 'Victory Grill',
    category: 'historical_marker',
    location: { lat: 30.2693, lng: -97.7293, locality: 'Austin', region: 'Texas' },
    text: "Johnny Holmes opened the Victory Grill in 1945 as a place for Black servicemen coming home to a segregated city. It became a stop on the Chitlin' Circuit, where B. B. King and Bobby Bland played.",
  },
  {
    title: 'Huston-Tillotson University',
    category: 'historical_marker',
    location: { lat: 30.2645, lng: -97.7225, locality: 'Austin', region: 'Texas' },
    text: "Austin's oldest institution of higher learning traces its roots to 1875. Two historically Black colleges, Tillotson and Samuel Huston, merged on this hill in 1952.",
  },
  {
    title: 'Scholz Garten',
    category: 'historical_marker',
    location: { lat: 30.2778, lng: -97.7363, locality: 'Austin', region: 'Texas' },
    text: 'German immigrant August Scholz opened his beer garden in 1866. It has been a gathering place for singing societies, football fans and politicians ever since.',
  },
  {
    title: 'University of Texas Tower',
    category: 'historical_marker',
    location: { lat: 30.2862, lng: -97.7394, locality: 'Austin', region: 'Texas' },
    text: "Paul Cret designed the 307-foot tower, which was completed in 1937 to hold the university's library. A garden on its north side remembers those killed in the shooting of August 1, 1966.",
  },
  {
    title: 'Jefferson Davis Statue',
    category: 'historical_marker',
    location: { lat: 30.2852, lng: -97.7398, locality: 'Austin', region: 'Texas' },
    text: "Pompeo Coppini's statue of the Confederate president stood on the university's Main Mall from 1933. It was taken down in August 2015 and moved to the Briscoe Center for American History.",
    status: 'removed',
  },
  {
    title: 'Elisabet Ney Studio',
    category: 'historical_marker',
    location: { lat: 30.3068, lng: -97.7263, locality: 'Austin', region: 'Texas' },
    text: 'German sculptor Elisabet Ney built this studio in 1892 and called it Formosa. Here she modeled the figures of Sam Houston and Stephen F. Austin that stand in the Capitol.',
  },
  {
    title: 'Mount Bonnell',
    category: 'park_site',
    location: { lat: 30.321, lng: -97.7733, locality: 'Austin', region: 'Texas' },
    text: 'This limestone bluff above the Colorado River has drawn sightseers since the 1800s. It is generally thought to be named for George W. Bonnell, a newspaper publisher in the Republic of Texas.',
  },
  {
    title: 'Barton Springs',
    category: 'park_site',
    location: { lat: 30.264, lng: -97.771, locality: 'Austin', region: 'Texas' },
    text: 'These springs flow from the Edwards Aquifer, and people have gathered at them for thousands of years. They are named for William Barton, who settled here in the 1830s, and shelter an endangered salamander.',
  },
  {
    title: 'Deep Eddy',
    category: 'park_site',
    location: { lat: 30.2765, lng: -97.7732, locality: 'Austin', region: 'Texas' },
    text: 'An eddy behind a boulder in the Colorado River gave this place its name. A. J. Eilers bought the land in 1915 and built what is now the oldest swimming pool in Texas.',
  },
  {
    title: 'Stevie Ray Vaughan Memorial',
    category: 'historical_marker',
    location: { lat: 30.2632, lng: -97.7506, locality: 'Austin', region: 'Texas' },
    text: "Guitarist Stevie Ray Vaughan made his name in Austin's blues clubs and died in a helicopter crash in 1990. Ralph Helmick's bronze shows him standing still while his shadow plays on.",
  },
  {
    title: 'Texas School for the Deaf',
    category: 'historical_marker',
    location: { lat: 30.2555, lng: -97.7505, locality: 'Austin', region: 'Texas' },
    text: 'The legislature founded this school in 1856, and classes began the next January with three students. It is the oldest continuously operating public school in Texas.',
  },
  {
    title: 'Continental Club',
    category: 'historical_marker',
    location: { lat: 30.2501, lng: -97.7492, locality: 'Austin', region: 'Texas' },
    text: "The Continental opened on South Congress Avenue in 1955 as a supper club. It grew into one of Austin's best-known stages for blues, country and rockabilly.",
  },
  {
    title: "St. Edward's University Main Building",
    category: 'historical_marker',
    location: { lat: 30.2302, lng: -97.757, locality: 'Austin', region: 'Texas' },
    text: 'Nicholas J. Clayton designed this Gothic Revival building for the Congregation of Holy Cross in the 1880s. It burned in 1903 and was rebuilt the same year.',
  },
  {
    title: 'Site of Fort Magruder',
    category: 'historical_marker',
    location: { lat: 30.2243, lng: -97.7648, locality: 'Austin', region: 'Texas' },
    text: 'Earthworks were begun near here in the winter of 1863-64 to guard the road from San Antonio against a Union attack. Enslaved people did much of the digging. The attack never came.',
  },
  {
    title: 'McKinney Falls',
    category: 'park_site',
    location: { lat: 30.185, lng: -97.7255, locality: 'Austin', region: 'Texas' },
    text: "Onion Creek drops over limestone ledges on land once ranched by Thomas F. McKinney, one of Stephen F. Austin's first colonists. The ruins of his house stand in the state park, which opened in 1976.",
  },
];
