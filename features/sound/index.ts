export { getSound, type Sound } from './catalogue';
export { SOUND_ICONS } from './components/soundIcons';
export { SoundList } from './components/SoundList';
export { SoundSheet } from './components/SoundSheet';
export { usePlaybackStatus } from './hooks/usePlaybackStatus';
export { useSoundPreview } from './hooks/useSoundPreview';
export { SLEEP_FADE_MS } from './playback/playbackRequest';
export * from './soundController';
