export { default } from '../features/shell/AppStack.jsx';
