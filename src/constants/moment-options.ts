import type { PictogramName } from '@/constants/pictogram-images';

/** `label` is sent as the story's setting, and equals the label of one of the writer's situations. */
export interface Moment {
  label: string;
  pictogram: PictogramName;
}

export const moments = {
  bedtime: { label: 'Bedtime', pictogram: 'crescent-moon' },
  transition: { label: 'Transition', pictogram: 'hourglass-not-done' },
  hardDay: { label: 'Hard day', pictogram: 'cloud-with-rain' },
  firstDay: { label: 'First day', pictogram: 'backpack' },
  newSibling: { label: 'New sibling', pictogram: 'baby-bottle' },
  justForFun: { label: 'Just for fun', pictogram: 'sparkles' },
  groupTime: { label: 'Group time', pictogram: 'drum' },
  tidyUp: { label: 'Tidy up', pictogram: 'broom' },
  napTime: { label: 'Nap time', pictogram: 'sleeping-face' },
  mealtime: { label: 'Mealtime', pictogram: 'sandwich' },
  lineUp: { label: 'Line up', pictogram: 'running-shoe' },
  goingOutside: { label: 'Going outside', pictogram: 'sun' },
  washingUp: { label: 'Washing up', pictogram: 'soap' },
  dropOff: { label: 'Drop-off', pictogram: 'waving-hand' },
  homeTime: { label: 'Home time', pictogram: 'house' },
  sharing: { label: 'Sharing', pictogram: 'handshake' },
  bigFeelings: { label: 'Big feelings', pictogram: 'volcano' },
  theDark: { label: 'The dark', pictogram: 'flashlight' },
  makingFriends: { label: 'Making friends', pictogram: 'balloon' },
  unkindWords: { label: 'Unkind words', pictogram: 'speech-balloon' },
  somethingNew: { label: 'Trying something new', pictogram: 'seedling' },
  gettingReady: { label: 'Getting ready', pictogram: 'alarm-clock' },
  pottyTime: { label: 'Potty time', pictogram: 'roll-of-paper' },
  doctor: { label: 'Doctor’s visit', pictogram: 'adhesive-bandage' },
  dentist: { label: 'Dentist', pictogram: 'tooth' },
  feelingSick: { label: 'Feeling sick', pictogram: 'thermometer' },
  birthday: { label: 'Birthday', pictogram: 'birthday-cake' },
  trip: { label: 'A big trip', pictogram: 'luggage' },
  moving: { label: 'Moving house', pictogram: 'package' },
  twoHomes: { label: 'Two homes', pictogram: 'houses' },
  missingSomeone: { label: 'Missing someone', pictogram: 'love-letter' },
  missingPet: { label: 'Missing a pet', pictogram: 'dog-face' },
} as const satisfies Record<string, Moment>;

export const parentMoments: [Moment, ...Moment[]] = [
  moments.bedtime,
  moments.transition,
  moments.hardDay,
  moments.firstDay,
  moments.newSibling,
];

export const providerMoments: [Moment, ...Moment[]] = [
  moments.groupTime,
  moments.transition,
  moments.tidyUp,
  moments.napTime,
  moments.mealtime,
];
