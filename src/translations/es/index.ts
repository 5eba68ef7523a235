import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import forms from './forms.json';
import home from './home.json';
import icons from './icons.json';
import map from './map.json';
import markings from './markings.json';
import outbox from './outbox.json';
import pdfMaps from './pdf-maps.json';
import photos from './photos.json';
import position from './position.json';
import settings from './settings.json';
import team from './team.json';
import tracks from './tracks.json';
import waypoints from './waypoints.json';
import worksites from './worksites.json';

export const es = {
  auth,
  chat,
  common,
  forms,
  home,
  icons,
  map,
  markings,
  outbox,
  pdfMaps,
  photos,
  position,
  settings,
  team,
  tracks,
  waypoints,
  worksites,
};
