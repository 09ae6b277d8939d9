export { BucketListScreen as default } from '../../../../../screens/storage/BucketListScreen';
