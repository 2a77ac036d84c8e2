import OfflineAreasScreen from '../../explore/screens/OfflineAreasScreen';
import SearchScreen from '../../explore/screens/SearchScreen';
import FavouritesScreen from '../../places/screens/FavouritesScreen';
import PhotoViewerScreen from '../../places/screens/PhotoViewerScreen';
import PlaceDetailScreen from '../../places/screens/PlaceDetailScreen';
import AddPlaceScreen from '../../submissions/screens/AddPlaceScreen';
import MySubmissionsScreen from '../../submissions/screens/MySubmissionsScreen';
import SubmissionStatusScreen from '../../submissions/screens/SubmissionStatusScreen';

export const placeRoutes = [
  { name: 'Search', component: SearchScreen },
  { name: 'PlaceDetail', component: PlaceDetailScreen },
  { name: 'PhotoViewer', component: PhotoViewerScreen, isModal: true },
  { name: 'OfflineAreas', component: OfflineAreasScreen },
  { name: 'Favourites', component: FavouritesScreen, access: 'member' },
  { name: 'AddPlace', component: AddPlaceScreen, access: 'member', isModal: true },
  { name: 'SubmissionStatus', component: SubmissionStatusScreen, access: 'member' },
  { name: 'MySubmissions', component: MySubmissionsScreen, access: 'member' },
];
