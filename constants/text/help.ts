import {
  DAY_MS,
  DEFAULT_RADIUS_M,
  HOUR_MS,
  JITTER_WINDOW_MS,
  MAX_HEALTH_GAP_MS,
  MAX_PLACE_COUNT,
  MAX_VISIT_DURATION_MS,
  MINUTE_MS,
  SHORT_STAY_MS,
  UNUSED_APP_REMINDER_DELAY_MS,
} from '../limits';
import { recordLogText } from './recordLog';
import { visitText } from './visits';

const JITTER_MINUTES = JITTER_WINDOW_MS / MINUTE_MS;
const MAX_VISIT_HOURS = MAX_VISIT_DURATION_MS / HOUR_MS;

const defineTerm = (term: string, description: string | string[]) => ({ term, description });

export const helpText = {
  title: 'Help',
  openSettings: 'Open settings',
  openCalendar: 'Open the calendar',
  topics: {
    missedDay: {
      title: 'Why was a day missed?',
      blocks: [
        'Daymark relies on your phone to report each arrival, and a few things can stop that.',
        defineTerm('Check first', [
          'Everything under Recording in Info has a tick.',
          `The place is active, and its circle covers where you really go. A radius of ${DEFAULT_RADIUS_M} m or more works best.`,
          'Your phone was with you, switched on and not in flight mode. Wi-Fi helps it indoors.',
        ]),
        defineTerm('On iPhone', [
          'In Settings, set Daymark’s Location to “Always” and turn on Precise Location.',
          'Turn on Background App Refresh. Low Power Mode turns it off.',
          'Do not swipe Daymark away in the app switcher.',
          'Unlock your phone once after a restart.',
        ]),
        defineTerm('On Android', [
          'In Settings, set Daymark’s Location to “Allow all the time” and turn on “Use precise location”.',
          'Set its battery use to “Unrestricted”, and turn off “Pause app activity if unused”.',
          'Open Daymark again after a force stop. On some phones, swiping it away stops it too.',
        ]),
      ],
    },
    fixDay: {
      title: 'How do I fix a day?',
      blocks: [
        defineTerm(
          'Add a missed day',
          'In Calendar, choose the place and tap the date. It counts at once, and a dot shows that you marked it by hand.',
        ),
        defineTerm(
          'Remove a day',
          'Tap a filled date in Calendar and confirm. All of that day’s records for the place are removed.',
        ),
        defineTerm('Remove one visit', 'Press and hold it in the Record log.'),
        defineTerm(
          'Before you file',
          'Overview points out days worth checking, and paused days that have no record. Go through both, then tap the total to copy it.',
        ),
      ],
    },
    counting: {
      title: 'How are days and visits counted?',
      blocks: [
        defineTerm('Days', 'Each date with an arrival counts once, however often you come and go.'),
        defineTerm(
          'Visits',
          `Each arrival counts, and so does each day you mark by hand. If you are back within ${JITTER_MINUTES} minutes of leaving, it is still the same visit.`,
        ),
        defineTerm(
          'Night shifts and travel',
          'A stay past midnight counts on the date you arrived, in the time zone your phone had then.',
        ),
        defineTerm(
          'Two phones',
          'If you carry two phones that sync, their overlapping visits count once.',
        ),
        'You can switch a place between days and visits at any time. No records are lost.',
      ],
    },
    logLabels: {
      title: 'What do the labels in the log mean?',
      blocks: [
        defineTerm(
          visitText.ongoing,
          'You have arrived, and your phone has not seen you leave yet.',
        ),
        defineTerm(visitText.allDay, 'You marked the day by hand, so it has no times.'),
        defineTerm(
          visitText.flags.shortStay,
          `You stayed under ${SHORT_STAY_MS / MINUTE_MS} minutes. It counts, so remove it if you only passed by.`,
        ),
        defineTerm(
          visitText.flags.arrivalEstimated,
          'Your phone found you there on a new day without seeing you leave or arrive. It counts, so check that you really came back.',
        ),
        defineTerm(
          visitText.flags.departureEstimated,
          'The leaving time is a best guess: you turned up at another place, tracking was paused, or you made the place inactive while there.',
        ),
        defineTerm(
          visitText.flags.expired,
          `Your phone did not see you leave within ${MAX_VISIT_HOURS} hours, so the visit ends there. The day still counts.`,
        ),
        defineTerm(
          recordLogText.paused,
          'A phone setting stopped recording at some point on these days. Fill in any that are missing.',
        ),
        defineTerm(
          recordLogText.suspectedPause,
          `Daymark did not get to run for more than ${MAX_HEALTH_GAP_MS / DAY_MS} days. You may have been away, or your phone may have stopped the app.`,
        ),
      ],
    },
    moving: {
      title: 'What if I move house or change jobs?',
      blocks: [
        'Give the place its new address in Places, or move its pin on the Map. Save, and choose “I moved”. The old place becomes inactive and keeps its records and address, and a new one counts from then on.',
        'Each has its own total in Overview, so you can claim the two journeys separately.',
        `Deleting the old place would remove its records too. You can have ${MAX_PLACE_COUNT} places, including inactive ones.`,
      ],
    },
    unusedApp: {
      title: 'Do I need to open the app?',
      blocks: [
        'Not for each trip: Daymark records while it is closed. A look once a month shows you any problem while you still remember the days.',
        defineTerm(
          'Android pauses unused apps',
          'If you do not open an app for a few months, Android takes away its permissions, and recording stops. To prevent that, open Daymark’s page in Settings and turn off “Pause app activity if unused”. Some phones call it “Manage app if unused” or “Remove permissions if app is unused”.',
        ),
        `If notifications are allowed, Daymark on Android also reminds you after ${UNUSED_APP_REMINDER_DELAY_MS / DAY_MS} days without being opened.`,
      ],
    },
    limits: {
      title: 'What can Daymark not detect?',
      blocks: [
        defineTerm(
          'A day without arriving',
          'Days count arrivals. If you stay at home all day without leaving, that day may not count for home.',
        ),
        defineTerm(
          'An arrival your phone never reports',
          'That day is missed, and Daymark cannot tell. Mark it in Calendar.',
        ),
        defineTerm(
          'The arrival after a missed departure',
          'If your phone did not see you leave, your next arrival can look like the same stay and be missed. The visit before it gets a label in the log. Adding a second place, such as your home, helps Daymark see that you left.',
        ),
        defineTerm(
          'The exact minute',
          'Phones often report arriving and leaving a few minutes late.',
        ),
        'Daymark does not guess extra days from a long stay, because a false day is worse on a tax return than one you add yourself.',
      ],
    },
    newPhone: {
      title: 'How do I get my records on another phone?',
      blocks: [
        'Sign in at the top of Info and wait until everything has synced. Then sign in to the same account on the other phone, and allow location there too.',
        'Without an account, your records are only on this phone and in its backups. Export each year from Overview to keep a copy with your tax papers.',
      ],
    },
  },
};
