export { default } from '../../features/find/FindScreen.jsx';
