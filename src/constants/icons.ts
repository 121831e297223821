// Icons are imported by path because the package's index adds 4.4 MB of bytecode.
import Add from 'iconsax-react-native/dist/cjs/Add';
import ArrowDown2 from 'iconsax-react-native/dist/cjs/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-native/dist/cjs/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-native/dist/cjs/ArrowRight2';
import ArrowRotateLeft from 'iconsax-react-native/dist/cjs/ArrowRotateLeft';
import ArrowUp2 from 'iconsax-react-native/dist/cjs/ArrowUp2';
import Cake from 'iconsax-react-native/dist/cjs/Cake';
import Calendar from 'iconsax-react-native/dist/cjs/Calendar';
import CalendarAdd from 'iconsax-react-native/dist/cjs/CalendarAdd';
import Card from 'iconsax-react-native/dist/cjs/Card';
import Clock from 'iconsax-react-native/dist/cjs/Clock';
import CloseCircle from 'iconsax-react-native/dist/cjs/CloseCircle';
import CloudCross from 'iconsax-react-native/dist/cjs/CloudCross';
import Copy from 'iconsax-react-native/dist/cjs/Copy';
import Crown from 'iconsax-react-native/dist/cjs/Crown';
import DocumentDownload from 'iconsax-react-native/dist/cjs/DocumentDownload';
import DocumentText from 'iconsax-react-native/dist/cjs/DocumentText';
import Edit2 from 'iconsax-react-native/dist/cjs/Edit2';
import ExportSquare from 'iconsax-react-native/dist/cjs/ExportSquare';
import Eye from 'iconsax-react-native/dist/cjs/Eye';
import EyeSlash from 'iconsax-react-native/dist/cjs/EyeSlash';
import Flag from 'iconsax-react-native/dist/cjs/Flag';
import Forbidden2 from 'iconsax-react-native/dist/cjs/Forbidden2';
import Gallery from 'iconsax-react-native/dist/cjs/Gallery';
import GalleryAdd from 'iconsax-react-native/dist/cjs/GalleryAdd';
import Gift from 'iconsax-react-native/dist/cjs/Gift';
import Global from 'iconsax-react-native/dist/cjs/Global';
import Heart from 'iconsax-react-native/dist/cjs/Heart';
import InfoCircle from 'iconsax-react-native/dist/cjs/InfoCircle';
import Key from 'iconsax-react-native/dist/cjs/Key';
import Location from 'iconsax-react-native/dist/cjs/Location';
import Lock from 'iconsax-react-native/dist/cjs/Lock';
import Logout from 'iconsax-react-native/dist/cjs/Logout';
import MagicStar from 'iconsax-react-native/dist/cjs/MagicStar';
import Message from 'iconsax-react-native/dist/cjs/Message';
import MessageQuestion from 'iconsax-react-native/dist/cjs/MessageQuestion';
import Messages3 from 'iconsax-react-native/dist/cjs/Messages3';
import Minus from 'iconsax-react-native/dist/cjs/Minus';
import Moon from 'iconsax-react-native/dist/cjs/Moon';
import More from 'iconsax-react-native/dist/cjs/More';
import Note1 from 'iconsax-react-native/dist/cjs/Note1';
import Notification from 'iconsax-react-native/dist/cjs/Notification';
import Profile2User from 'iconsax-react-native/dist/cjs/Profile2User';
import Refresh from 'iconsax-react-native/dist/cjs/Refresh';
import SearchNormal1 from 'iconsax-react-native/dist/cjs/SearchNormal1';
import SearchZoomIn1 from 'iconsax-react-native/dist/cjs/SearchZoomIn1';
import Send2 from 'iconsax-react-native/dist/cjs/Send2';
import Setting2 from 'iconsax-react-native/dist/cjs/Setting2';
import Setting4 from 'iconsax-react-native/dist/cjs/Setting4';
import ShieldTick from 'iconsax-react-native/dist/cjs/ShieldTick';
import Sms from 'iconsax-react-native/dist/cjs/Sms';
import Sun1 from 'iconsax-react-native/dist/cjs/Sun1';
import TickCircle from 'iconsax-react-native/dist/cjs/TickCircle';
import Ticket from 'iconsax-react-native/dist/cjs/Ticket';
import Trash from 'iconsax-react-native/dist/cjs/Trash';
import User from 'iconsax-react-native/dist/cjs/User';
import UserAdd from 'iconsax-react-native/dist/cjs/UserAdd';
import UserRemove from 'iconsax-react-native/dist/cjs/UserRemove';
import UserTick from 'iconsax-react-native/dist/cjs/UserTick';
import Wallet2 from 'iconsax-react-native/dist/cjs/Wallet2';
import Warning2 from 'iconsax-react-native/dist/cjs/Warning2';

export const ICONS = {
  add: Add,
  back: ArrowLeft2,
  bell: Notification,
  block: Forbidden2,
  cake: Cake,
  calendar: Calendar,
  calendarAdd: CalendarAdd,
  card: Card,
  check: TickCircle,
  clock: Clock,
  close: CloseCircle,
  comment: Message,
  copy: Copy,
  crown: Crown,
  document: DocumentText,
  down: ArrowDown2,
  download: DocumentDownload,
  edit: Edit2,
  externalLink: ExportSquare,
  eye: Eye,
  eyeSlash: EyeSlash,
  filter: Setting4,
  flag: Flag,
  forward: ArrowRight2,
  gift: Gift,
  globe: Global,
  heart: Heart,
  help: MessageQuestion,
  image: Gallery,
  imageAdd: GalleryAdd,
  info: InfoCircle,
  key: Key,
  location: Location,
  lock: Lock,
  logout: Logout,
  mail: Sms,
  moon: Moon,
  more: More,
  note: Note1,
  offline: CloudCross,
  people: Profile2User,
  refresh: Refresh,
  retry: ArrowRotateLeft,
  search: SearchNormal1,
  send: Send2,
  settings: Setting2,
  shield: ShieldTick,
  star: MagicStar,
  subtract: Minus,
  sun: Sun1,
  ticket: Ticket,
  timeline: Messages3,
  trash: Trash,
  up: ArrowUp2,
  user: User,
  userAdd: UserAdd,
  userRemove: UserRemove,
  userTick: UserTick,
  wallet: Wallet2,
  warning: Warning2,
  zoomIn: SearchZoomIn1,
};

export type IconName = keyof typeof ICONS;

/** Icons that are clearer in the Linear variant than in Bold. */
export const LINEAR_ICONS: IconName[] = [
  'add',
  'back',
  'close',
  'down',
  'filter',
  'forward',
  'more',
  'offline',
  'refresh',
  'retry',
  'search',
  'subtract',
  'up',
  'zoomIn',
];
