export { default } from '../../features/transfer/ImportScreen.jsx';
