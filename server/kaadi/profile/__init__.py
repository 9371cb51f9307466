"""What owners do with their own account: complete it, change its name or PIN, and close it."""
