import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AppWindow from 'lucide-react-native/icons/app-window';
import Banknote from 'lucide-react-native/icons/banknote';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bed from 'lucide-react-native/icons/bed';
import Beer from 'lucide-react-native/icons/beer';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Bike from 'lucide-react-native/icons/bike';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Cast from 'lucide-react-native/icons/cast';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Code from 'lucide-react-native/icons/code';
import Coffee from 'lucide-react-native/icons/coffee';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dices from 'lucide-react-native/icons/dices';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileIcon from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Folder from 'lucide-react-native/icons/folder';
import Fuel from 'lucide-react-native/icons/fuel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hash from 'lucide-react-native/icons/hash';
import Headphones from 'lucide-react-native/icons/headphones';
import Heart from 'lucide-react-native/icons/heart';
import History from 'lucide-react-native/icons/history';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Mic from 'lucide-react-native/icons/mic';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import Navigation from 'lucide-react-native/icons/navigation';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Nfc from 'lucide-react-native/icons/nfc';
import Package from 'lucide-react-native/icons/package';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Plane from 'lucide-react-native/icons/plane';
import Plug from 'lucide-react-native/icons/plug';
import Presentation from 'lucide-react-native/icons/presentation';
import Ruler from 'lucide-react-native/icons/ruler';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Signal from 'lucide-react-native/icons/signal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Video from 'lucide-react-native/icons/video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wifi from 'lucide-react-native/icons/wifi';
import Workflow from 'lucide-react-native/icons/workflow';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { GlyphName } from '../model/icon';

export const GLYPHS: Record<GlyphName, LucideIcon> = {
  accessibility: Accessibility,
  'alarm-clock': AlarmClock,
  'app-window': AppWindow,
  banknote: Banknote,
  'battery-charging': BatteryCharging,
  bed: Bed,
  beer: Beer,
  bell: Bell,
  'bell-off': BellOff,
  bike: Bike,
  bluetooth: Bluetooth,
  'book-open': BookOpen,
  bookmark: Bookmark,
  briefcase: Briefcase,
  bus: Bus,
  calculator: Calculator,
  calendar: Calendar,
  camera: Camera,
  car: Car,
  cast: Cast,
  clock: Clock,
  'cloud-sun': CloudSun,
  code: Code,
  coffee: Coffee,
  copy: Copy,
  'credit-card': CreditCard,
  dices: Dices,
  dumbbell: Dumbbell,
  file: FileIcon,
  'file-archive': FileArchive,
  'file-spreadsheet': FileSpreadsheet,
  'file-text': FileText,
  film: Film,
  folder: Folder,
  fuel: Fuel,
  'gamepad-2': Gamepad2,
  gift: Gift,
  globe: Globe,
  'graduation-cap': GraduationCap,
  'hard-drive': HardDrive,
  hash: Hash,
  headphones: Headphones,
  heart: Heart,
  history: History,
  hospital: Hospital,
  house: House,
  image: ImageIcon,
  info: Info,
  keyboard: Keyboard,
  landmark: Landmark,
  languages: Languages,
  'layout-grid': LayoutGrid,
  lightbulb: Lightbulb,
  link: Link,
  'list-checks': ListChecks,
  lock: Lock,
  mail: Mail,
  map: MapIcon,
  'map-pin': MapPin,
  'message-circle': MessageCircle,
  'message-square': MessageSquare,
  mic: Mic,
  moon: Moon,
  music: Music,
  navigation: Navigation,
  newspaper: Newspaper,
  nfc: Nfc,
  package: Package,
  'paw-print': PawPrint,
  pencil: Pencil,
  phone: Phone,
  pill: Pill,
  pizza: Pizza,
  plane: Plane,
  plug: Plug,
  presentation: Presentation,
  ruler: Ruler,
  scissors: Scissors,
  search: Search,
  settings: Settings,
  shield: Shield,
  shirt: Shirt,
  'shopping-bag': ShoppingBag,
  'shopping-cart': ShoppingCart,
  signal: Signal,
  smartphone: Smartphone,
  sparkles: Sparkles,
  'square-parking': SquareParking,
  star: Star,
  store: Store,
  sun: Sun,
  timer: Timer,
  'train-front': TrainFront,
  trees: Trees,
  'trending-up': TrendingUp,
  trophy: Trophy,
  user: User,
  users: Users,
  utensils: Utensils,
  video: Video,
  'volume-2': Volume2,
  wifi: Wifi,
  workflow: Workflow,
  wrench: Wrench,
  zap: Zap,
};
