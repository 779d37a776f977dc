export {ProgramGate} from './ProgramGate';
