/** The tiers that not every pattern has. Their code is left out of a file that would never run it. */
export interface RichTiers {
  envelope: boolean;
  primitives: boolean;
}

export function kotlinImports({ primitives }: RichTiers): string {
  return `import android.content.Context
import android.media.AudioAttributes
import android.os.Build
import android.os.VibrationAttributes
import android.os.VibrationEffect
${primitives ? 'import android.os.VibrationEffect.Composition\n' : ''}import android.os.Vibrator`;
}

const ENVELOPE = `// Android 16 and later: smooth ramps of intensity and sharpness.
fun envelopeEffect(): VibrationEffect? {
    if (Build.VERSION.SDK_INT < 36 || !vibrator.areEnvelopeEffectsSupported()) return null
    val points = envelope()
    if (points.size !in 1..vibrator.envelopeEffectInfo.maxSize) return null
    val builder = VibrationEffect.BasicEnvelopeBuilder().setInitialSharpness(points[0].second)
    for ((intensity, sharpness, rampMs) in points) builder.addControlPoint(intensity, sharpness, rampMs)
    return builder.build()
}

`;

const PRIMITIVES = `// Android 12 and later: the phone's own clicks, if it has each one and they fit between the taps.
fun tapsEffect(): VibrationEffect? {
    val taps = taps()
    if (Build.VERSION.SDK_INT < 31 || taps.isEmpty()) return null
    val composition = VibrationEffect.startComposition()
    var endMs = 0
    for ((primitive, scale, startMs) in taps) {
        val lengthMs = vibrator.getPrimitiveDurations(primitive)[0]
        if (lengthMs == 0 || startMs < endMs) return null
        composition.addPrimitive(primitive, scale, startMs - endMs)
        endMs = startMs + lengthMs
    }
    return composition.compose()
}

`;

/** Statements that choose a tier as `planAndroid` does, and play it. They need `context` and the data. */
export function kotlinPlayer({ envelope, primitives }: RichTiers, margin: string): string {
  const rich = `${envelope ? 'envelopeEffect() ?: ' : ''}${primitives ? 'tapsEffect() ?: ' : ''}`;
  return `val vibrator = context.getSystemService(Vibrator::class.java)
if (!vibrator.hasVibrator() || offOnTimings().isEmpty()) return

// Played as a game or media, so that turning off touch feedback does not silence it.
val game = AudioAttributes.Builder().setUsage(AudioAttributes.USAGE_GAME).build()
if (Build.VERSION.SDK_INT < 26) return vibrator.vibrate(offOnTimings(), -1, game)

${envelope ? ENVELOPE : ''}${primitives ? PRIMITIVES : ''}val effect = ${rich}if (vibrator.hasAmplitudeControl()) {
    VibrationEffect.createWaveform(timings(), amplitudes(), -1)
} else {
    VibrationEffect.createWaveform(offOnTimings(), -1)
}
if (Build.VERSION.SDK_INT >= 33) {
    vibrator.vibrate(effect, VibrationAttributes.createForUsage(VibrationAttributes.USAGE_MEDIA))
} else {
    vibrator.vibrate(effect, game)
}`.replace(/^(?=.)/gm, margin);
}
