package android.provider

import android.content.ContentResolver
import android.net.Uri
import java.io.FileNotFoundException

object DocumentsContract {
  const val EXTRA_ERROR = "error"
  const val EXTRA_LOADING = "loading"

  object Document {
    const val COLUMN_DOCUMENT_ID = "id"
    const val COLUMN_DISPLAY_NAME = "name"
    const val COLUMN_LAST_MODIFIED = "modified"
    const val COLUMN_SIZE = "size"
    const val COLUMN_FLAGS = "flags"
    const val FLAG_SUPPORTS_RENAME = 64
  }

  fun getTreeDocumentId(tree: Uri): String = tree.documentId
  fun getDocumentId(document: Uri): String = document.documentId
  fun buildDocumentUriUsingTree(tree: Uri, id: String): Uri = Uri(id)
  fun buildChildDocumentsUriUsingTree(tree: Uri, id: String): Uri = Uri(id)

  fun createDocument(provider: ContentResolver, parent: Uri, mimeType: String, name: String): Uri? {
    provider.step()
    provider.files[name] = ByteArray(0)
    return Uri(name)
  }

  fun deleteDocument(provider: ContentResolver, document: Uri): Boolean {
    provider.step()
    return provider.files.remove(document.documentId) != null
  }

  fun renameDocument(provider: ContentResolver, document: Uri, name: String): Uri? {
    provider.step()
    if (provider.refusesTakenNames && name in provider.files) return null
    val free = if (name in provider.files) name.replace(".", " (1).") else name
    provider.files[free] = provider.files.remove(document.documentId) ?: return null
    if (provider.throwsAfterRenaming) throw FileNotFoundException()
    return Uri(free)
  }
}
