import Badge from './Badge.jsx';
import { Gamepad2Icon } from './icons.js';

export default function StreamingBadge({ variant }) {
    return <Badge text="Streaming ready" icon={Gamepad2Icon} tone="streaming" variant={variant} />;
}
