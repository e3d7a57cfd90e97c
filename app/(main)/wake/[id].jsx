export { default } from '../../../features/machine-detail/WakeLink.jsx';
