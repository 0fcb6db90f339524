package android.content

import android.database.Cursor
import android.database.Extras
import android.net.Uri
import android.provider.DocumentsContract.Document
import java.io.InputStream
import java.io.OutputStream

class Killed : Error()

/** A stand-in for a documents provider with one folder, whose ids are its file names. */
class ContentResolver(val files: MutableMap<String, ByteArray>) {
  /** Each change to the folder, down to a single byte, is a step. With none left the app is dead. */
  var stepsLeft = Int.MAX_VALUE
  var modified = System.currentTimeMillis()
  var canRename = true
  var refusesTakenNames = false
  var throwsAfterRenaming = false
  var listingExtras = emptyMap<String, Any>()
  val listings = mutableListOf<Cursor>()

  fun step() {
    if (stepsLeft-- <= 0) throw Killed()
  }

  fun rowOf(id: String): Map<String, Any?> =
      mapOf(
          Document.COLUMN_DOCUMENT_ID to id,
          Document.COLUMN_DISPLAY_NAME to id,
          Document.COLUMN_LAST_MODIFIED to modified,
          Document.COLUMN_SIZE to files[id]?.size,
          Document.COLUMN_FLAGS to if (canRename) Document.FLAG_SUPPORTS_RENAME else 0,
      )

  fun query(uri: Uri, columns: Array<String>?, where: String?, values: Array<String>?, order: String?): Cursor? =
      if (uri.documentId in files) Cursor(listOf(rowOf(uri.documentId))) else null

  fun acquireUnstableContentProviderClient(uri: Uri): ContentProviderClient? = ContentProviderClient(this)

  fun openInputStream(uri: Uri): InputStream? = files[uri.documentId]?.inputStream()

  fun openOutputStream(uri: Uri): OutputStream? =
      object : OutputStream() {
        override fun write(b: Int) {
          step()
          files[uri.documentId] = files.getValue(uri.documentId) + b.toByte()
        }
      }
}

class ContentProviderClient(private val provider: ContentResolver) {
  fun query(uri: Uri, columns: Array<String>?, where: String?, values: Array<String>?, order: String?): Cursor? =
      Cursor(provider.files.keys.map(provider::rowOf), Extras(provider.listingExtras)).also(provider.listings::add)

  fun close() {}
}
