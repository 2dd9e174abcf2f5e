import about from './about.json';
import camera from './camera.json';
import common from './common.json';
import conversation from './conversation.json';
import dictionary from './dictionary.json';
import favorites from './favorites.json';
import history from './history.json';
import pack from './pack.json';
import settings from './settings.json';
import speech from './speech.json';
import study from './study.json';
import translate from './translate.json';

export const nl = { about, camera, common, conversation, dictionary, favorites, history, pack, settings, speech, study, translate };
