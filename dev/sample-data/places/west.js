// Model-written samples: places in the western United States. Positions are approximate.

export const WESTERN_PLACES = [
  {
    title: 'Grand Prismatic Spring',
    category: 'hot_spring',
    location: { lat: 44.5251, lng: -110.8382, locality: 'Yellowstone National Park', region: 'Wyoming' },
    text: 'The largest hot spring in the United States is about 370 feet across. Heat-loving microbes make its rings of orange and yellow. The water is scalding and the crust around it is thin.',
  },
  {
    title: 'Mammoth Hot Springs',
    category: 'hot_spring',
    location: { lat: 44.969, lng: -110.704, locality: 'Yellowstone National Park', region: 'Wyoming' },
    text: 'Hot water rising through limestone builds these travertine terraces. They change from year to year as vents open and close. The water can cause severe burns.',
  },
  {
    title: 'Pagosa Hot Spring',
    category: 'hot_spring',
    location: { lat: 37.2634, lng: -107.0115, locality: 'Pagosa Springs', region: 'Colorado' },
    text: 'The Ute people knew this scalding spring long before a town grew around it. A plumb line lowered in 2011 ran out at 1,002 feet without touching bottom.',
  },
  {
    title: 'Cliff Palace',
    category: 'park_site',
    location: { lat: 37.1668, lng: -108.473, locality: 'Mesa Verde National Park', region: 'Colorado' },
    text: 'Ancestral Pueblo people built about 150 rooms in this sandstone alcove, mostly in the 1200s. Their descendants live in the pueblos of New Mexico and Arizona.',
  },
  {
    title: 'Palace of the Governors',
    category: 'historical_marker',
    location: { lat: 35.6879, lng: -105.9382, locality: 'Santa Fe', region: 'New Mexico' },
    text: 'Spain built this adobe seat of government in the early 1600s. Pueblo people held it for twelve years after their revolt of 1680.',
  },
  {
    title: 'Golden Spike',
    category: 'interpretive_sign',
    location: { lat: 41.618, lng: -112.5515, locality: 'Promontory Summit', region: 'Utah' },
    text: 'The Central Pacific and Union Pacific railroads met here on May 10, 1869. Chinese and Irish workers had laid most of the track that joined the two coasts.',
  },
  {
    title: 'Trail of Time',
    category: 'interpretive_sign',
    location: { lat: 36.065, lng: -112.12, locality: 'Grand Canyon Village', region: 'Arizona' },
    text: 'Each meter of this path along the South Rim stands for a million years. Rocks brought up from the canyon are displayed at the points that match their ages.',
  },
  {
    title: 'Hoover Dam',
    category: 'historical_marker',
    location: { lat: 36.0161, lng: -114.7377, locality: 'Boulder City', region: 'Nevada' },
    text: 'Thousands of workers built this 726-foot dam in Black Canyon between 1931 and 1936. It holds back the Colorado River to form Lake Mead.',
  },
  {
    title: 'Fort Churchill',
    category: 'historical_marker',
    location: { lat: 39.2925, lng: -119.2715, locality: 'Silver Springs', region: 'Nevada' },
    text: 'The Army built this adobe post on the Carson River in 1860, and it served as a Pony Express stop. It was abandoned nine years later.',
  },
  {
    title: 'Badwater Basin',
    category: 'interpretive_sign',
    location: { lat: 36.2299, lng: -116.7672, locality: 'Death Valley National Park', region: 'California' },
    text: 'At 282 feet below sea level, this basin is the lowest place in North America. Its salt flats were left by lakes that evaporated.',
  },
  {
    title: 'Manzanar',
    category: 'park_site',
    location: { lat: 36.7275, lng: -118.148, locality: 'Independence', region: 'California' },
    text: 'The United States confined more than 10,000 Japanese Americans here between 1942 and 1945. Most were American citizens.',
  },
  {
    title: 'Mission La Purísima',
    category: 'historical_marker',
    location: { lat: 34.6716, lng: -120.4222, locality: 'Lompoc', region: 'California' },
    text: 'The eleventh California mission was founded in Chumash country in 1787 and moved here after an earthquake in 1812. The Civilian Conservation Corps rebuilt it in the 1930s.',
  },
  {
    title: 'Fort Point',
    category: 'park_site',
    location: { lat: 37.8106, lng: -122.4771, locality: 'San Francisco', region: 'California' },
    text: 'The Army finished this brick fort in 1861 to guard San Francisco Bay. The Golden Gate Bridge was given an extra arch so that it could be left standing.',
  },
  {
    title: 'Bumpass Hell',
    category: 'hot_spring',
    location: {
      lat: 40.4575,
      lng: -121.5015,
      locality: 'Lassen Volcanic National Park',
      region: 'California',
    },
    text: 'Boiling springs, mud pots and steam vents fill this basin. It is named for Kendall Bumpass, who broke through its crust in the 1860s and was badly scalded.',
  },
  {
    title: 'Fort Clatsop',
    category: 'park_site',
    location: { lat: 46.1345, lng: -123.8803, locality: 'Astoria', region: 'Oregon' },
    text: 'The Lewis and Clark expedition spent the wet winter of 1805-06 here, trading with the Clatsop people. The log fort on the site is a replica.',
  },
  {
    title: 'Fort Vancouver',
    category: 'park_site',
    location: { lat: 45.623, lng: -122.6615, locality: 'Vancouver', region: 'Washington' },
    text: "The Hudson's Bay Company ran its Pacific Northwest fur trade from this post on the Columbia River. Its workers included Native Hawaiians, French Canadians and people of many Native nations.",
  },
  {
    title: 'Iolani Palace',
    category: 'historical_marker',
    location: { lat: 21.3068, lng: -157.8588, locality: 'Honolulu', region: 'Hawaii' },
    text: 'King Kalākaua completed this palace in 1882. Queen Liliʻuokalani was overthrown in 1893 and later imprisoned in an upstairs room.',
  },
  {
    title: 'Church of the Holy Ascension',
    category: 'historical_marker',
    location: { lat: 53.8757, lng: -166.5364, locality: 'Unalaska', region: 'Alaska' },
    text: 'This Russian Orthodox church was built in the 1890s for a largely Unangax̂ congregation. Its parishioners were forcibly evacuated during World War II.',
  },
  {
    title: 'Alcatraz Island',
    category: 'park_site',
    location: { lat: 37.8267, lng: -122.423, locality: 'San Francisco', region: 'California' },
    text: 'The island held a federal penitentiary from 1934 to 1963. Native activists occupied it for nineteen months from November 1969.',
  },
  {
    title: 'Rhyolite',
    category: 'historical_marker',
    location: { lat: 36.903, lng: -116.829, locality: 'Beatty', region: 'Nevada' },
    text: 'A gold strike in 1904 brought thousands of people to this desert slope. The mines failed within a few years, leaving the shells of a bank and a school.',
  },
];
