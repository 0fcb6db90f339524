import android.content.ContentResolver
import android.net.Uri
import android.provider.DocumentsContract
import app.thrum.editor.cloud.CloudFolder

private class Phone {
  val provider = ContentResolver(mutableMapOf("p.json" to "old".encodeToByteArray()))
  var changes = 0
  val folder = CloudFolder(provider, Uri("folder")) { changes++ }

  fun contents(): Map<String, String> = provider.files.mapValues { it.value.decodeToString() }

  fun replaceFile() = runCatching { folder.write("p.json", "nëw", "p.json") }
}

private fun scenario(name: String, run: Phone.() -> Unit) {
  Phone().run()
  println(name)
}

fun main() {
  scenario("a write and a read list nothing") {
    check(folder.read(replaceFile().getOrThrow().handle) == "nëw")
    check(contents().keys == setOf("p.json") && provider.listings.isEmpty())
  }

  scenario("a kill at any step leaves the old file, the new one or none") {
    val left = (0..10).map { steps ->
      Phone().run {
        provider.stepsLeft = steps
        replaceFile()
        contents()["p.json"]
      }
    }
    check(left.distinct() == listOf("old", null, "nëw")) { left }
  }

  scenario("a draft is swept once it is old") {
    provider.stepsLeft = 2
    replaceFile()
    provider.stepsLeft = Int.MAX_VALUE
    folder.list()
    check(contents().size == 2)
    provider.modified = 1
    folder.list()
    check(contents() == mapOf("p.json" to "old"))
  }

  scenario("a file that arrived since the listing is kept") {
    folder.write("p.json", "ours", null)
    check(contents() == mapOf("p.json" to "old", "p (1).json" to "ours"))
  }

  scenario("a refused rename does not pass another phone's file off as ours") {
    provider.refusesTakenNames = true
    check(runCatching { folder.write("p.json", "ours", null) }.isFailure)
    check(contents() == mapOf("p.json" to "old"))
  }

  scenario("a provider that cannot rename loses nothing") {
    provider.canRename = false
    check(replaceFile().isFailure && contents() == mapOf("p.json" to "old"))
  }

  scenario("a rename that is wrongly reported as failed counts") {
    provider.throwsAfterRenaming = true
    check(replaceFile().getOrThrow().name == "p.json")
  }

  scenario("a listing that comes with an error is not trusted") {
    provider.listingExtras = mapOf(DocumentsContract.EXTRA_ERROR to "No connection")
    check(runCatching { folder.list() }.isFailure)
  }

  scenario("a loading folder is incomplete, and is watched once") {
    provider.listingExtras = mapOf(DocumentsContract.EXTRA_LOADING to true)
    check(folder.list()["complete"] == false)
    provider.listingExtras = emptyMap()
    check(folder.list()["complete"] == true)
    provider.listings.forEach { it.observer?.onChange(false) }
    check(changes == 1)
  }
}
