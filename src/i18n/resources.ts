import commonJa from '../../translations/parts/common.ja.json';
import errorsJa from '../../translations/parts/errors.ja.json';
import componentsJa from '../../translations/parts/components.ja.json';
import authJa from '../../translations/parts/auth.ja.json';
import profileJa from '../../translations/parts/profile.ja.json';
import accountJa from '../../translations/parts/account.ja.json';
import discoveryJa from '../../translations/parts/discovery.ja.json';
import likesJa from '../../translations/parts/likes.ja.json';
import walletJa from '../../translations/parts/wallet.ja.json';
import chatJa from '../../translations/parts/chat.ja.json';
import notificationsJa from '../../translations/parts/notifications.ja.json';
import gamesJa from '../../translations/parts/games.ja.json';
import recruitmentsJa from '../../translations/parts/recruitments.ja.json';
import timelineJa from '../../translations/parts/timeline.ja.json';
import membershipJa from '../../translations/parts/membership.ja.json';
import searchJa from '../../translations/parts/search.ja.json';
import safetyJa from '../../translations/parts/safety.ja.json';
import settingsJa from '../../translations/parts/settings.ja.json';
import commonEn from '../../translations/parts/common.en.json';
import errorsEn from '../../translations/parts/errors.en.json';
import componentsEn from '../../translations/parts/components.en.json';
import authEn from '../../translations/parts/auth.en.json';
import profileEn from '../../translations/parts/profile.en.json';
import accountEn from '../../translations/parts/account.en.json';
import discoveryEn from '../../translations/parts/discovery.en.json';
import likesEn from '../../translations/parts/likes.en.json';
import walletEn from '../../translations/parts/wallet.en.json';
import chatEn from '../../translations/parts/chat.en.json';
import notificationsEn from '../../translations/parts/notifications.en.json';
import gamesEn from '../../translations/parts/games.en.json';
import recruitmentsEn from '../../translations/parts/recruitments.en.json';
import timelineEn from '../../translations/parts/timeline.en.json';
import membershipEn from '../../translations/parts/membership.en.json';
import searchEn from '../../translations/parts/search.en.json';
import safetyEn from '../../translations/parts/safety.en.json';
import settingsEn from '../../translations/parts/settings.en.json';

export const ja = {
  ...commonJa,
  ...errorsJa,
  ...componentsJa,
  ...authJa,
  ...profileJa,
  ...accountJa,
  ...discoveryJa,
  ...likesJa,
  ...walletJa,
  ...chatJa,
  ...notificationsJa,
  ...gamesJa,
  ...recruitmentsJa,
  ...timelineJa,
  ...membershipJa,
  ...searchJa,
  ...safetyJa,
  ...settingsJa,
};

export const en = {
  ...commonEn,
  ...errorsEn,
  ...componentsEn,
  ...authEn,
  ...profileEn,
  ...accountEn,
  ...discoveryEn,
  ...likesEn,
  ...walletEn,
  ...chatEn,
  ...notificationsEn,
  ...gamesEn,
  ...recruitmentsEn,
  ...timelineEn,
  ...membershipEn,
  ...searchEn,
  ...safetyEn,
  ...settingsEn,
};
