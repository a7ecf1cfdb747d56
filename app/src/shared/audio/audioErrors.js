/** The `ApiError` for a recording whose file is gone. */
export const MISSING_RECORDING_ERROR = { kind: 'refused', code: 'invalid_audio' };

/** Error codes after which only a new recording can succeed. */
export const UNUSABLE_AUDIO_CODES = ['no_speech', 'invalid_audio', 'audio_too_long'];
