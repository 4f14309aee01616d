import common from './common.json';
import errors from './errors.json';
import history from './history.json';
import home from './home.json';
import log from './log.json';
import meetings from './meetings.json';
import members from './members.json';
import reminders from './reminders.json';
import report from './report.json';
import secretary from './secretary.json';
import settings from './settings.json';
import signIn from './signIn.json';
import startup from './startup.json';
import sync from './sync.json';
import visits from './visits.json';
import widget from './widget.json';

export const pt = {
  common,
  errors,
  history,
  home,
  log,
  meetings,
  members,
  reminders,
  report,
  secretary,
  settings,
  signIn,
  startup,
  sync,
  visits,
  widget,
};
