package android.media

class AudioAttributes private constructor(val usage: Int) {
  companion object {
    const val USAGE_GAME = 14
  }

  class Builder {
    private var usage = 0

    fun setUsage(usage: Int) = apply { this.usage = usage }

    fun build() = AudioAttributes(usage)
  }
}
