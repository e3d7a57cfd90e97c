export { default } from '../../features/machine-editor/AddMachine.jsx';
