export {OfflineBannerLayout} from './OfflineBannerLayout';
