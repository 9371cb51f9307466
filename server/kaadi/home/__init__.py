"""The single request that refreshes the app's Home screen."""
