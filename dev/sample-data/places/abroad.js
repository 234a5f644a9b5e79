// Model-written samples: places in Canada and the United Kingdom. Positions are approximate.

export const PLACES_ABROAD = [
  {
    title: 'Fort York',
    category: 'historical_marker',
    location: { lat: 43.639, lng: -79.4035, locality: 'Toronto', region: 'Ontario' },
    text: 'John Graves Simcoe placed a garrison here in 1793. American troops captured it in April 1813, and the British rebuilt it soon afterward.',
  },
  {
    title: 'Plains of Abraham',
    category: 'park_site',
    location: { lat: 46.8015, lng: -71.219, locality: 'Québec', region: 'Quebec' },
    text: 'British troops defeated the French on this plateau on September 13, 1759. Both commanders, Wolfe and Montcalm, were fatally wounded.',
  },
  {
    title: 'Cave and Basin',
    category: 'hot_spring',
    location: { lat: 51.169, lng: -115.5915, locality: 'Banff', region: 'Alberta' },
    text: "Indigenous people had known these warm springs for millennia when railway workers came upon them in 1883. The reserve created around them grew into Canada's first national park. An endangered snail lives in the protected water.",
  },
  {
    title: 'The Monument',
    category: 'historical_marker',
    location: { lat: 51.5102, lng: -0.0859, locality: 'London', region: 'United Kingdom' },
    text: 'Christopher Wren and Robert Hooke designed this column to mark the Great Fire of 1666. It is 202 feet tall and stands that far from where the fire began in Pudding Lane.',
  },
  {
    title: "Charles Dickens's House",
    category: 'historical_marker',
    location: { lat: 51.5236, lng: -0.1163, locality: 'London', region: 'United Kingdom' },
    text: 'Dickens lived at 48 Doughty Street from 1837 to 1839. He wrote Oliver Twist and Nicholas Nickleby here.',
  },
  {
    title: 'Royal Observatory',
    category: 'historical_marker',
    location: { lat: 51.4779, lng: -0.0015, locality: 'London', region: 'United Kingdom' },
    text: "Charles II founded the observatory at Greenwich in 1675 to help sailors find their longitude. An international conference chose its meridian as the world's zero in 1884.",
  },
  {
    title: "L'Anse aux Meadows",
    category: 'park_site',
    location: { lat: 51.596, lng: -55.533, locality: 'St. Anthony', region: 'Newfoundland and Labrador' },
    text: 'Norse sailors built turf houses here about a thousand years ago. Helge and Anne Stine Ingstad excavated the site in the 1960s.',
  },
  {
    title: 'Halifax Citadel',
    category: 'park_site',
    location: { lat: 44.6474, lng: -63.5803, locality: 'Halifax', region: 'Nova Scotia' },
    text: 'This star-shaped fortress, finished in 1856, is the fourth on the hill above the harbor. It was never attacked.',
  },
  {
    title: 'The Last Spike',
    category: 'interpretive_sign',
    location: { lat: 50.9753, lng: -118.7236, locality: 'Craigellachie', region: 'British Columbia' },
    text: 'Donald Smith drove the last spike of the Canadian Pacific Railway here on November 7, 1885. It was made of plain iron.',
  },
  {
    title: 'Stonehenge',
    category: 'historical_marker',
    location: { lat: 51.1789, lng: -1.8262, locality: 'Amesbury', region: 'United Kingdom' },
    text: 'The great stones were raised about 4,500 years ago and line up with the sun at the solstices. The smaller bluestones were brought from Wales.',
  },
];
