export * from './Field';
export {inputFrameStyles} from './styles';
