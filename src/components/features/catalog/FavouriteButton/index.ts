export {FavouriteButton} from './FavouriteButton';
