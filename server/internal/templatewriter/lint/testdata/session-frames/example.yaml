ages: any
pages:
  before:
    scene: { pose: sit, mood: calm }
    simple: |
      {hero} drew a red kite.
      [interest] It was all about {interest}.
      [else] It had a long tail.
      + The sun was warm.
    rich: |
      {hero} sat down at the first desk and took out a pen.
      The first page was clean and white, with room for a kite.
      A line went up from the first dot to the top.
      The first cloud came next, and it was round and soft.
      + A small bird sat on the edge of the first cloud.
      + It looked down at the first roof and sang a song.
  talk:
    scene: { pose: sit, mood: calm }
    simple: |
      {hero} drew the next cloud.
      The next bird flew past it.
      + The next roof was red.
    rich: |
      {hero} sat down at the next desk and took out a pen.
      The next page was clean and white, with room for a kite.
      A line went up from the next dot to the top.
      The next cloud came next, and it was round and soft.
      + A small bird sat on the edge of the next cloud.
      + It looked down at the next roof and sang a song.
  after:
    scene: { pose: sit, mood: calm }
    simple: |
      {hero} drew the third cloud.
      The third bird flew past it.
      + The third roof was red.
    rich: |
      {hero} sat down at the third desk and took out a pen.
      The third page was clean and white, with room for a kite.
      A line went up from the third dot to the top.
      The third cloud came next, and it was round and soft.
      + A small bird sat on the edge of the third cloud.
      + It looked down at the third roof and sang a song.
  close:
    scene: { pose: sit, mood: calm }
    simple: |
      {hero} drew the last cloud.
      The last bird flew past it.
      + The last roof was red.
    rich: |
      {hero} sat down at the last desk and took out a pen.
      The last page was clean and white, with room for a kite.
      A line went up from the last dot to the top.
      The last cloud came next, and it was round and soft.
      + A small bird sat on the edge of the last cloud.
      + It looked down at the last roof and sang a song.
