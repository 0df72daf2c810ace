import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {MOSQUE_IDS, type GateDataset} from '../../common/gates/types';
import {buildDataset} from './buildDataset';
import corrections from './corrections.json';
import {correctionsSchema, overpassExportSchema} from './inputs';
import {MOSQUE_DEFINITIONS} from './mosqueDefinitions';

const DATASET_PATH = path.join(__dirname, '../../common/gates/dataset.json');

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
const dataset = buildDataset(
  sources,
  correctionsSchema.parse(corrections),
  readJson(DATASET_PATH) as GateDataset,
);
writeFileSync(DATASET_PATH, `${JSON.stringify(dataset, null, 2)}\n`);
