export { default } from '../../features/nearby/NearbyScreen.jsx';
