// The directory of source data sets, which a clone need not have.
import path from 'node:path';

export const DATA_DIRECTORY = path.resolve(process.env.DATA_DIRECTORY ?? '../shared/data');
