import {DialScreen} from '../screens/DialScreen';
import {GateDetailsScreen} from '../screens/GateDetailsScreen';
import {HelpScreen} from '../screens/HelpScreen';
import {ManualPositionScreen} from '../screens/ManualPositionScreen';
import {PickGateScreen} from '../screens/PickGateScreen';
import {SavedGatesScreen} from '../screens/SavedGatesScreen';
import {ScanPositionScreen} from '../screens/ScanPositionScreen';
import {ScanScreen} from '../screens/ScanScreen';
import {ShareGateScreen} from '../screens/ShareGateScreen';
import {UnmappedGateScreen} from '../screens/UnmappedGateScreen';

export const gateScreens = {
  Dial: DialScreen,
  GateDetails: GateDetailsScreen,
  Help: HelpScreen,
  ManualPosition: ManualPositionScreen,
  PickGate: PickGateScreen,
  SavedGates: SavedGatesScreen,
  Scan: ScanScreen,
  ScanPosition: ScanPositionScreen,
  ShareGate: ShareGateScreen,
  UnmappedGate: UnmappedGateScreen,
};
