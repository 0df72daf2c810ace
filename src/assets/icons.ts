import AddIcon from 'lucide-static/icons/plus.svg';
import AlertIcon from 'lucide-static/icons/triangle-alert.svg';
import BackIcon from 'lucide-static/icons/arrow-left.svg';
import BagIcon from 'lucide-static/icons/backpack.svg';
import BellIcon from 'lucide-static/icons/bell.svg';
import BellOffIcon from 'lucide-static/icons/bell-off.svg';
import BlockIcon from 'lucide-static/icons/ban.svg';
import CalendarIcon from 'lucide-static/icons/calendar-days.svg';
import CallIcon from 'lucide-static/icons/phone.svg';
import CameraIcon from 'lucide-static/icons/camera.svg';
import CameraOffIcon from 'lucide-static/icons/camera-off.svg';
import CheckIcon from 'lucide-static/icons/check.svg';
import CheckCircleIcon from 'lucide-static/icons/circle-check.svg';
import ChevronDownIcon from 'lucide-static/icons/chevron-down.svg';
import ChevronForwardIcon from 'lucide-static/icons/chevron-right.svg';
import ClockIcon from 'lucide-static/icons/clock.svg';
import CloseIcon from 'lucide-static/icons/x.svg';
import ClothingIcon from 'lucide-static/icons/shirt.svg';
import CompassIcon from 'lucide-static/icons/compass.svg';
import DocumentIcon from 'lucide-static/icons/file-text.svg';
import DoorIcon from 'lucide-static/icons/door-open.svg';
import EditIcon from 'lucide-static/icons/pencil.svg';
import FlagIcon from 'lucide-static/icons/flag.svg';
import FoundItemsIcon from 'lucide-static/icons/package-search.svg';
import HelpIcon from 'lucide-static/icons/life-buoy.svg';
import ImageIcon from 'lucide-static/icons/image.svg';
import InfoIcon from 'lucide-static/icons/info.svg';
import KeysIcon from 'lucide-static/icons/key-round.svg';
import LanguageIcon from 'lucide-static/icons/languages.svg';
import ListIcon from 'lucide-static/icons/list.svg';
import LocateIcon from 'lucide-static/icons/locate-fixed.svg';
import LocateOffIcon from 'lucide-static/icons/locate-off.svg';
import LostCardIcon from 'lucide-static/icons/id-card.svg';
import MapIcon from 'lucide-static/icons/map.svg';
import OfflineIcon from 'lucide-static/icons/wifi-off.svg';
import OtherItemIcon from 'lucide-static/icons/package.svg';
import PersonIcon from 'lucide-static/icons/user-round.svg';
import PhoneIcon from 'lucide-static/icons/smartphone.svg';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import RefreshIcon from 'lucide-static/icons/refresh-cw.svg';
import ScanIcon from 'lucide-static/icons/scan-line.svg';
import SearchIcon from 'lucide-static/icons/search.svg';
import SettingsIcon from 'lucide-static/icons/settings.svg';
import ShareIcon from 'lucide-static/icons/share-2.svg';
import ShieldIcon from 'lucide-static/icons/shield-check.svg';
import ShoesIcon from 'lucide-static/icons/footprints.svg';
import StarIcon from 'lucide-static/icons/star.svg';
import SwitchIcon from 'lucide-static/icons/arrow-left-right.svg';
import TrashIcon from 'lucide-static/icons/trash-2.svg';
import WalletIcon from 'lucide-static/icons/wallet.svg';

export const ICONS = {
  add: AddIcon,
  alert: AlertIcon,
  back: BackIcon,
  bag: BagIcon,
  bell: BellIcon,
  bellOff: BellOffIcon,
  block: BlockIcon,
  calendar: CalendarIcon,
  call: CallIcon,
  camera: CameraIcon,
  cameraOff: CameraOffIcon,
  check: CheckIcon,
  checkCircle: CheckCircleIcon,
  chevronDown: ChevronDownIcon,
  chevronForward: ChevronForwardIcon,
  clock: ClockIcon,
  close: CloseIcon,
  clothing: ClothingIcon,
  compass: CompassIcon,
  document: DocumentIcon,
  door: DoorIcon,
  edit: EditIcon,
  flag: FlagIcon,
  foundItems: FoundItemsIcon,
  help: HelpIcon,
  image: ImageIcon,
  info: InfoIcon,
  keys: KeysIcon,
  language: LanguageIcon,
  list: ListIcon,
  locate: LocateIcon,
  locateOff: LocateOffIcon,
  lostCard: LostCardIcon,
  map: MapIcon,
  offline: OfflineIcon,
  otherItem: OtherItemIcon,
  person: PersonIcon,
  phone: PhoneIcon,
  pin: PinIcon,
  refresh: RefreshIcon,
  scan: ScanIcon,
  search: SearchIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  shield: ShieldIcon,
  shoes: ShoesIcon,
  star: StarIcon,
  switch: SwitchIcon,
  trash: TrashIcon,
  wallet: WalletIcon,
};

export type IconName = keyof typeof ICONS;
