// NOAA's 1981 list of thermal springs, which gives a name and a temperature.
import { findRegionByCode } from '../../../domain/regions.js';
import { cleanTitle } from '../text/titles.js';

const TEMPERATURE_CLASSES = { B: 'boiling', H: 'hot', W: 'warm' };
const ABBREVIATIONS = {
  SPR: 'SPRING',
  SPRS: 'SPRINGS',
  SPG: 'SPRING',
  SPGS: 'SPRINGS',
  CR: 'CREEK',
  MTN: 'MOUNTAIN',
};

function getTitle(name) {
  if (/^(null|SPRINGS?|SEEPS?)( \(.*\))?$/.test(name)) return 'Unnamed Thermal Spring';
  return cleanTitle(name.replace(/[A-Z]+/g, (word) => ABBREVIATIONS[word] ?? word));
}

function describeSpring({ tf: fahrenheit, tc: celsius }) {
  const subject = 'A 1981 federal list of thermal springs';
  if (Number(fahrenheit)) return `${subject} gives the temperature here as ${fahrenheit}°F (${celsius}°C).`;
  if (fahrenheit in TEMPERATURE_CLASSES)
    return `${subject} describes this one as ${TEMPERATURE_CLASSES[fahrenheit]}.`;
  return `${subject} includes this one, without a temperature.`;
}

function toRecord(row) {
  const [lat, lng] = [Number(row.lat), Number(row.lng)];
  return {
    key: `${row.name} ${lat.toFixed(3)} ${lng.toFixed(3)}`,
    title: getTitle(row.name),
    category: 'hot_spring',
    text: describeSpring(row),
    textType: 'listing',
    lat,
    lng,
    region: findRegionByCode(row.state)?.name,
  };
}

export const thermalSprings = {
  id: 'noaa-thermal-springs',
  sourceId: 'noaa',
  async readRecords(files) {
    const options = { delimiter: '\t', comment: '#', comment_no_infix: true };
    return (await files.readCsv('noaa-thermal-springs/ncei-thermal-springs.tsv', options)).map(toRecord);
  },
};
