"""Signals for packages that hold data outside the database.

Each is sent after the commit, with the account's UUID as the sender. Rows need no receiver: a
cascading foreign key to the account or the child removes them.
"""

from blinker import Namespace

_signals = Namespace()

# Receiver: (account_id).
account_deleted = _signals.signal("account-deleted")

# Receiver: (account_id, storage_keys: set[str]). The keys belonged to image records that were
# deleted, erased with their child, or dropped because they arrived after either deletion. They are
# client input: resolve them within the account.
images_deleted = _signals.signal("images-deleted")
