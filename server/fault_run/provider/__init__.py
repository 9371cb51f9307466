"""An unreliable payment provider that keeps its own record, outside the deployment."""
