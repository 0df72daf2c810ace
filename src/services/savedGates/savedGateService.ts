import type {Gate} from '../../model/gate';
import {
  activateGate,
  addGate,
  removeGate,
  setGateDetails,
  type GateDetails,
  type SavedGate,
  type SaveMethod,
} from '../../model/savedGates';
import type {Services} from '../../types/services';
import {getTimestamp} from '../../utils/timestamp';
import type {Store} from '../storage/store';

const PHOTO_MAX_EDGE_PX = 1600;

export interface SaveRequest {
  gate: Gate;
  method: SaveMethod;
}

/** Every promise rejects, with nothing changed, when its write fails. */
export interface SavedGateService {
  saveGate(request: SaveRequest, replacedGateId?: string): Promise<void>;
  switchGate(savedGateId: string): Promise<void>;
  deleteGate(savedGateId: string): Promise<void>;
  updateDetails(
    savedGateId: string,
    details: Partial<GateDetails>,
  ): Promise<void>;
  /** Stores a resized copy of the temporary file `imageUri`, and deletes that file. */
  attachPhoto(savedGateId: string, imageUri: string): Promise<void>;
}

function listPhotoFileNames(savedGates: SavedGate[]): string[] {
  return savedGates.flatMap(({photoFileName}) => photoFileName ?? []);
}

export function createSavedGateService(
  store: Store<SavedGate[]>,
  {clock, idGenerator, photoFiles, photoResizer}: Services,
): SavedGateService {
  async function deleteUnusedPhotos(fileNames: string[]): Promise<void> {
    const usedFileNames = listPhotoFileNames(store.getValue());
    await Promise.allSettled(
      fileNames
        .filter(fileName => !usedFileNames.includes(fileName))
        .map(fileName => photoFiles.deletePhoto(fileName)),
    );
  }

  async function updateGates(
    computeGates: (savedGates: SavedGate[]) => SavedGate[],
  ): Promise<void> {
    const previousFileNames = listPhotoFileNames(store.getValue());
    await store.updateValue(computeGates);
    await deleteUnusedPhotos(previousFileNames);
  }

  function updateDetails(
    savedGateId: string,
    details: Partial<GateDetails>,
  ): Promise<void> {
    return updateGates(gates => setGateDetails(gates, savedGateId, details));
  }

  return {
    saveGate({gate, method}, replacedGateId) {
      const newGate: SavedGate = {
        id: idGenerator.createUuid(),
        doorwayId: gate.doorwayId,
        gateNumber: gate.gateNumber,
        savedAt: getTimestamp(clock),
        method,
        active: true,
        floor: null,
        shoeRack: '',
        photoFileName: null,
      };
      return updateGates(gates =>
        addGate(
          gates.filter(({id}) => id !== replacedGateId),
          newGate,
        ),
      );
    },
    switchGate: savedGateId =>
      updateGates(gates => activateGate(gates, savedGateId)),
    deleteGate: savedGateId =>
      updateGates(gates => removeGate(gates, savedGateId)),
    updateDetails,
    async attachPhoto(savedGateId, imageUri) {
      const photoFileName = `gate-${idGenerator.createUuid()}.jpg`;
      try {
        const resizedUri = await photoResizer.resizePhoto(
          imageUri,
          PHOTO_MAX_EDGE_PX,
        );
        await photoFiles.persistPhoto(resizedUri, photoFileName);
        await updateDetails(savedGateId, {photoFileName});
      } finally {
        await photoFiles.deleteTemporaryFile(imageUri);
        await deleteUnusedPhotos([photoFileName]);
      }
    },
  };
}
