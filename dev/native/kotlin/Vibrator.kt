package android.os

import android.media.AudioAttributes
import standin.phone
import standin.record
import standin.since

private val PRIMITIVES =
    mapOf(
        VibrationEffect.Composition.PRIMITIVE_CLICK to "CLICK",
        VibrationEffect.Composition.PRIMITIVE_TICK to "TICK",
        VibrationEffect.Composition.PRIMITIVE_LOW_TICK to "LOW_TICK",
    )

private fun pulses(timings: LongArray, repeat: Int): Map<String, Any> {
  require(repeat == -1 && timings.any { it > 0 } && timings.none { it < 0 })
  return mapOf("tier" to "pulses", "timings" to timings.toList())
}

private fun columns(rows: List<List<Any>>, vararg names: String): Map<String, Any> =
    names.withIndex().associate { (i, name) -> name to rows.map { it[i] } }

object Build {
  object VERSION {
    val SDK_INT: Int
      get() = phone.sdk
  }
}

/** [plan] has the shape of an `AndroidEffect`. */
class VibrationEffect private constructor(internal val plan: Map<String, Any>) {
  companion object {
    fun createWaveform(timings: LongArray, repeat: Int) = since(26) { VibrationEffect(pulses(timings, repeat)) }

    fun createWaveform(timings: LongArray, amplitudes: IntArray, repeat: Int): VibrationEffect {
      require(timings.size == amplitudes.size && amplitudes.all { it in 0..255 })
      val levels = mapOf("tier" to "waveform", "amplitudes" to amplitudes.toList())
      return since(26) { VibrationEffect(pulses(timings, repeat) + levels) }
    }

    fun startComposition() = since(30) { Composition() }
  }

  class Composition {
    companion object {
      const val PRIMITIVE_CLICK = 1
      const val PRIMITIVE_TICK = 7
      const val PRIMITIVE_LOW_TICK = 8
    }

    private val rows = mutableListOf<List<Any>>()

    fun addPrimitive(primitiveId: Int, scale: Float, delay: Int) = apply {
      require(scale in 0f..1f && delay >= 0)
      rows.add(listOf(PRIMITIVES.getValue(primitiveId), scale, delay))
    }

    fun compose(): VibrationEffect {
      check(rows.isNotEmpty())
      return VibrationEffect(columns(rows, "primitives", "scales", "delays") + ("tier" to "primitives"))
    }
  }

  class BasicEnvelopeBuilder {
    private val rows = since(36) { mutableListOf<List<Any>>() }

    fun setInitialSharpness(initialSharpness: Float) = apply { require(initialSharpness in 0f..1f) }

    fun addControlPoint(intensity: Float, sharpness: Float, durationMillis: Long) = apply {
      require(intensity in 0f..1f && sharpness in 0f..1f && durationMillis > 0)
      rows.add(listOf(intensity, sharpness, durationMillis))
    }

    fun build(): VibrationEffect {
      check(rows.last().first() == 0f)
      return VibrationEffect(columns(rows, "intensities", "sharpnesses", "timings") + ("tier" to "envelope"))
    }
  }
}

class VibrationAttributes private constructor(val usage: Int) {
  companion object {
    const val USAGE_MEDIA = 19

    fun createForUsage(usage: Int) = since(33) { VibrationAttributes(usage) }
  }
}

class Vibrator {
  class EnvelopeEffectInfo(val maxSize: Int)

  val envelopeEffectInfo: EnvelopeEffectInfo
    get() = since(36) { EnvelopeEffectInfo(phone.maxEnvelopePoints) }

  fun hasVibrator() = phone.hasVibrator

  fun hasAmplitudeControl() = since(26) { phone.amplitudeControl }

  fun getPrimitiveDurations(vararg primitiveIds: Int) =
      since(31) { primitiveIds.map { phone.primitiveMs(PRIMITIVES.getValue(it)) }.toIntArray() }

  fun areEnvelopeEffectsSupported() = since(36) { phone.maxEnvelopePoints > 0 }

  fun vibrate(pattern: LongArray, repeat: Int, attributes: AudioAttributes) =
      play(pulses(pattern, repeat), attributes.usage == AudioAttributes.USAGE_GAME)

  fun vibrate(vibe: VibrationEffect, attributes: AudioAttributes) =
      play(vibe.plan, attributes.usage == AudioAttributes.USAGE_GAME)

  fun vibrate(vibe: VibrationEffect, attributes: VibrationAttributes) =
      play(vibe.plan, attributes.usage == VibrationAttributes.USAGE_MEDIA)

  fun cancel() = record("cancel")

  private fun play(plan: Map<String, Any>, isMedia: Boolean) = record(if (isMedia) "vibrate" else "muted", plan)
}
