import {FoundItemScreen} from '../screens/FoundItemScreen';
import {FoundPostScreen} from '../screens/FoundPostScreen';
import {LostPostScreen} from '../screens/LostPostScreen';
import {MatchesScreen} from '../screens/MatchesScreen';
import {MyPostsScreen} from '../screens/MyPostsScreen';

export const itemScreens = {
  FoundItem: FoundItemScreen,
  FoundPost: FoundPostScreen,
  LostPost: LostPostScreen,
  Matches: MatchesScreen,
  MyPosts: MyPostsScreen,
};
