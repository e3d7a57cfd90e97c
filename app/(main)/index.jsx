export { default } from '../../features/machine-list/Home.jsx';
