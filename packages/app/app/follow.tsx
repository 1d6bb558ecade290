export { FollowScreen as default } from "../src/screens/follow/FollowScreen";
