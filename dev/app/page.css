@font-face {
  font-family: Geist-Regular;
  src: url('@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf');
}
@font-face {
  font-family: Geist-SemiBold;
  src: url('@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf');
}
@font-face {
  font-family: Geist-Bold;
  src: url('@expo-google-fonts/geist/700Bold/Geist_700Bold.ttf');
}
@font-face {
  font-family: Geist-Black;
  src: url('@expo-google-fonts/geist/900Black/Geist_900Black.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #1a1a1a;
}

#phone {
  display: flex;
  height: 100%;
  max-width: 430px;
  margin: auto;
  overflow: clip;
  background: #000;
}

/* A covered screen keeps its size, as on a phone. A list whose rows have none draws them all. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#inbox {
  position: fixed;
  color: #111827;
  font:
    14px/20px Geist-Regular,
    sans-serif;
}
#inbox h2 {
  margin: 0;
  color: #fff;
  font:
    18px/24px Geist-Bold,
    sans-serif;
}
#inbox header p {
  margin: 4px 0 16px;
  color: #b4b9c2;
}
#inbox article {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #e5e7eb;
  overflow-wrap: anywhere;
}
#inbox strong {
  display: block;
  font:
    24px/30px Geist-Bold,
    sans-serif;
  letter-spacing: 3px;
  user-select: all;
}

@media (width >= 960px) {
  #phone {
    max-width: 390px;
  }
  #inbox {
    top: 24px;
    left: calc(50% + 220px);
    width: 240px;
  }
}

/* With no room beside the app, a new mail shows as a notification would, until sign-in. */
@media (width < 960px) {
  #inbox {
    top: 8px;
    right: 12px;
    max-width: 60%;
    pointer-events: none;
  }
  #inbox header,
  #inbox article ~ article {
    display: none;
  }
  #inbox article {
    padding: 6px 16px;
    overflow: hidden;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
}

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
