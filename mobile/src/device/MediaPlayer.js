/** On a phone, sound and video open in another app. */
export const canPlay = () => false;

export const MediaPlayer = () => null;
