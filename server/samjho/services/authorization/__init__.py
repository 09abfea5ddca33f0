"""The one definition of who may act, and who may see a doubt, chat, homework or file."""
