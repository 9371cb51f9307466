"""Every operation that moves money."""
