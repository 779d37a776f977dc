export {LibraryItem} from './LibraryItem';
