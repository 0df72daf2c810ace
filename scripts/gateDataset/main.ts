import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {MOSQUE_IDS, type GateDataset} from '../../common/gates/types';
import {buildDataset} from './buildDataset';
import corrections from './corrections.json';
import {formatJson} from './formatJson';
import {correctionsSchema, overpassExportSchema} from './inputs';
import {MOSQUE_DEFINITIONS} from './mosqueDefinitions';

const DATASET_PATH = path.join(__dirname, '../../common/gates/dataset.json');
const ROUTING_PATH = path.join(__dirname, '../../common/gates/routing.json');
const OUTLINES_PATH = path.join(
  __dirname,
  '../../common/gates/mappedOutlines.json',
);

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const {values: exportPaths} = parseArgs({
  options: {makkah: {type: 'string'}, madinah: {type: 'string'}},
});
const sources = MOSQUE_IDS.map(mosqueId => {
  const exportPath = exportPaths[mosqueId];
  if (!exportPath) {
    throw new Error(`missing option: --${mosqueId} <Overpass JSON file>`);
  }
  return {
    definition: MOSQUE_DEFINITIONS[mosqueId],
    overpassExport: overpassExportSchema.parse(readJson(exportPath)),
  };
});
const {dataset, routing, mappedOutlines} = buildDataset(
  sources,
  correctionsSchema.parse(corrections),
  readJson(DATASET_PATH) as GateDataset,
);
writeFileSync(DATASET_PATH, formatJson(dataset));
writeFileSync(ROUTING_PATH, formatJson(routing));
writeFileSync(
  OUTLINES_PATH,
  formatJson({license: dataset.license, outlines: mappedOutlines}),
);
console.log({
  version: dataset.version,
  doorwayCount: dataset.doorways.length,
  gateNumberCount: dataset.doorways.flatMap(({gateNumbers}) => gateNumbers)
    .length,
  linkCount: routing.links.length,
  doorwayAliases: dataset.doorwayAliases,
});
