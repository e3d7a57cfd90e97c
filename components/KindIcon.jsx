import { stateColors } from '../constants/theme.js';
import IconTile from './IconTile.jsx';
import { HardDriveIcon, LaptopIcon, MonitorIcon, ServerIcon } from './icons.js';

const ICONS = { PC: MonitorIcon, Mac: LaptopIcon, NAS: HardDriveIcon, Server: ServerIcon };

export default function KindIcon({ kind, state, size = 46 }) {
    return <IconTile icon={ICONS[kind]} color={stateColors[state]} size={size} />;
}
