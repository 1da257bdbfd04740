/* It waits a moment, so that a tab whose turn comes at once never shows it. */
#other-tab {
  margin: auto 20px;
  color: #fff;
  font:
    20px/28px Geist-Bold,
    sans-serif;
  animation: appear 0.2s 0.6s backwards;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
