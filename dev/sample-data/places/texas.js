// Model-written samples: places elsewhere in Texas. Positions are approximate.

export const TEXAS_PLACES = [
  {
    title: 'The Alamo',
    category: 'historical_marker',
    location: { lat: 29.4257, lng: -98.4861, locality: 'San Antonio', region: 'Texas' },
    text: "Founded as Mission San Antonio de Valero, the Alamo later became a military post. Santa Anna's army stormed it on March 6, 1836, after a siege of thirteen days.",
  },
  {
    title: 'Mission San José',
    category: 'park_site',
    location: { lat: 29.3622, lng: -98.4797, locality: 'San Antonio', region: 'Texas' },
    text: 'Franciscans founded this mission in 1720, and Coahuiltecan people built and lived in it. Its carved doorway and Rose Window earned it the name Queen of the Missions.',
  },
  {
    title: 'Mission Concepción',
    category: 'park_site',
    location: { lat: 29.3905, lng: -98.4915, locality: 'San Antonio', region: 'Texas' },
    text: 'This stone church was dedicated in 1755 and still has its original roof and dome. Traces of painted decoration survive in several rooms.',
  },
  {
    title: 'Hot Wells',
    category: 'hot_spring',
    location: { lat: 29.365, lng: -98.47, locality: 'San Antonio', region: 'Texas' },
    text: 'A well drilled in 1892 struck hot, sulfurous water, and a fashionable resort grew up beside the San Antonio River. The well has been capped, and the ruins are now a county park.',
  },
  {
    title: 'Langford Hot Springs',
    category: 'hot_spring',
    location: { lat: 29.1795, lng: -102.9955, locality: 'Big Bend National Park', region: 'Texas' },
    text: 'Water at about 105°F rises beside the Rio Grande here. J. O. Langford homesteaded the site in 1909 and ran a health resort whose ruins remain.',
  },
  {
    title: "The Bishop's Palace",
    category: 'historical_marker',
    location: { lat: 29.303, lng: -94.782, locality: 'Galveston', region: 'Texas' },
    text: 'Nicholas J. Clayton designed this stone mansion for Walter and Josephine Gresham. It came through the hurricane of 1900, and the Catholic diocese bought it in 1923 as a home for its bishop.',
  },
  {
    title: 'San Jacinto Monument',
    category: 'historical_marker',
    location: { lat: 29.7499, lng: -95.0807, locality: 'La Porte', region: 'Texas' },
    text: "Sam Houston's army defeated Santa Anna here on April 21, 1836, in about eighteen minutes. The column was built a century later and is topped by a 220-ton star.",
  },
  {
    title: 'Washington-on-the-Brazos',
    category: 'park_site',
    location: { lat: 30.325, lng: -96.155, locality: 'Washington', region: 'Texas' },
    text: 'Delegates met in an unfinished frame building here and declared Texas independent on March 2, 1836. They wrote a constitution and fled ahead of the Mexican army.',
  },
  {
    title: 'Dealey Plaza',
    category: 'historical_marker',
    location: { lat: 32.7786, lng: -96.8083, locality: 'Dallas', region: 'Texas' },
    text: 'This plaza was laid out in the 1930s as the western gateway to downtown Dallas. President John F. Kennedy was assassinated as his motorcade passed through it on November 22, 1963.',
  },
  {
    title: 'Fort Worth Stockyards',
    category: 'historical_marker',
    location: { lat: 32.789, lng: -97.347, locality: 'Fort Worth', region: 'Texas' },
    text: 'The railroad turned Fort Worth from a stop on the cattle trails into a livestock market. Armour and Swift opened packing plants beside these pens in the early 1900s.',
  },
  {
    title: 'Fort Davis',
    category: 'park_site',
    location: { lat: 30.599, lng: -103.893, locality: 'Fort Davis', region: 'Texas' },
    text: 'From 1854 to 1891 this post guarded the road between San Antonio and El Paso. Black regiments known as Buffalo Soldiers served here after the Civil War.',
  },
  {
    title: 'Fort Concho',
    category: 'historical_marker',
    location: { lat: 31.454, lng: -100.43, locality: 'San Angelo', region: 'Texas' },
    text: 'The Army established this fort in 1867 where the forks of the Concho River meet. It was headquarters for the Tenth Cavalry and closed in 1889.',
  },
  {
    title: 'Fort McKavett',
    category: 'historical_marker',
    location: { lat: 30.827, lng: -100.1075, locality: 'Fort McKavett', region: 'Texas' },
    text: 'This hilltop post near the head of the San Saba River was established in 1852. Settlers moved into its buildings after the Army left in 1883.',
  },
  {
    title: 'Fort Croghan',
    category: 'historical_marker',
    location: { lat: 30.757, lng: -98.238, locality: 'Burnet', region: 'Texas' },
    text: 'The Army established this frontier post on Hamilton Creek in 1849 and left within a few years. The settlement beside it became the town of Burnet.',
  },
  {
    title: 'Presidio La Bahía',
    category: 'historical_marker',
    location: { lat: 28.6477, lng: -97.383, locality: 'Goliad', region: 'Texas' },
    text: 'Spain moved this fort to the San Antonio River in 1749. Col. James Fannin and more than 300 of his captured men were executed here and nearby on March 27, 1836.',
  },
  {
    title: 'Palo Duro Canyon',
    category: 'interpretive_sign',
    location: { lat: 34.965, lng: -101.672, locality: 'Canyon', region: 'Texas' },
    text: 'In September 1874 U.S. cavalry attacked Comanche, Kiowa and Cheyenne families camped in this canyon. The soldiers destroyed their winter food and more than a thousand horses, forcing them onto reservations.',
  },
  {
    title: 'Spindletop',
    category: 'interpretive_sign',
    location: { lat: 30.019, lng: -94.0745, locality: 'Beaumont', region: 'Texas' },
    text: 'A well drilled by Anthony Lucas blew in here on January 10, 1901, and gushed for nine days. It began the Texas oil boom.',
  },
  {
    title: 'Gruene Hall',
    category: 'historical_marker',
    location: { lat: 29.7384, lng: -98.1043, locality: 'New Braunfels', region: 'Texas' },
    text: 'This tin-roofed dance hall was built in 1878 for a community of German cotton farmers. George Strait played here regularly before he was famous.',
  },
  {
    title: 'Port Isabel Lighthouse',
    category: 'historical_marker',
    location: { lat: 26.0777, lng: -97.2076, locality: 'Port Isabel', region: 'Texas' },
    text: 'This brick tower was built in the early 1850s to guide ships through Brazos Santiago Pass. Both sides used it as a lookout during the Civil War.',
  },
  {
    title: 'Hueco Tanks',
    category: 'park_site',
    location: { lat: 31.92, lng: -106.043, locality: 'El Paso', region: 'Texas' },
    text: 'Hollows in these rock hills hold rainwater, which has drawn people across the desert for thousands of years. The Jornada Mogollon painted more than 200 masks in their shelters.',
  },
];
