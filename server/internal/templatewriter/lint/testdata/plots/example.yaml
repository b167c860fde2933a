ages: young
structure: three tries
best_ages: { min: 2, max: 8 }
tones: [calm]
needs: [settle]
title: "{hero} and the Kite"
refrain: Up we go
feat: saved a kite
departure:
  simple: A kite took {hero} to {land}.
  rich: |
    A kite came by and took {hero} off to {land}.
    It was a long way, and the wind was cold.
    + The town went by, small and gray, far down below them.
return:
  simple: The kite took {hero} back.
  rich: |
    The kite came down and took {hero} all the way back.
    It was a short way, and the wind was warm.
    + The town went by, small and gold, far down below them.
pages:
  - length: short
    scene: { place: 1, pose: hold, mood: calm }
    simple: |
      [interest] {hero} knew all about {interest}.
      [else] {hero} knew all about kites.
      [favorite] {they} thought of {favorite}.
      [else] {they} thought of home.
      [team] {partners} held on to knot 1.
      [else] The wind took knot 1.
    rich: |
      [interest] {hero} knew all about {interest}.
      [else] {hero} knew all about kites.
      [favorite] {they} thought of {favorite}.
      [else] {they} thought of home.
      [team] {partners} held on to knot 1.
      [else] The wind took knot 1.
      Cloud 1 was so soft and gray that it looked like a sheep.
      It went by hill 1 and then came back for one more look.
      + A small bird sat on the edge of cloud 1 and sang a song to the sun.
      + It looked down at roof 1, shook out its wings, and flew off to the sea.
  - length: short
    scene: { place: 1, pose: hold, mood: calm }
    simple: |
      [calm] {hero} sat down to rest.
      [else] {hero} ran up the hill.
      @echo
      [team] {partners} held on to knot 2.
      [else] The wind took knot 2.
    rich: |
      [calm] {hero} sat down to rest.
      [else] {hero} ran up the hill.
      @echo
      [team] {partners} held on to knot 2.
      [else] The wind took knot 2.
      Cloud 2 was so soft and gray that it looked like a sheep.
      It went by hill 2 and then came back for one more look.
      + A small bird sat on the edge of cloud 2 and sang a song to the sun.
      + It looked down at roof 2, shook out its wings, and flew off to the sea.
  - length: short
    scene: { place: 1, pose: hold, mood: calm }
    simple: |
      “{refrain},” said {hero}.
      [friend] {their} friend {friend} came to help.
      [else] A bird came to help.
      [team] {partners} held on to knot 3.
      [else] The wind took knot 3.
    rich: |
      “{refrain},” said {hero}.
      [friend] {their} friend {friend} came to help.
      [else] A bird came to help.
      [team] {partners} held on to knot 3.
      [else] The wind took knot 3.
      Cloud 3 was so soft and gray that it looked like a sheep.
      It went by hill 3 and then came back for one more look.
      + A small bird sat on the edge of cloud 3 and sang a song to the sun.
      + It looked down at roof 3, shook out its wings, and flew off to the sea.
  - length: medium
    scene: { place: 1, pose: hold, mood: calm }
    simple: |
      {hero} pulled on string 4.
      [team] {partners} held on to knot 4.
      [else] The wind took knot 4.
      + Cloud 4 was soft and gray.
    rich: |
      {hero} pulled on string 4.
      [team] {partners} held on to knot 4.
      [else] The wind took knot 4.
      Cloud 4 was so soft and gray that it looked like a sheep.
      It went by hill 4 and then came back for one more look.
      + A small bird sat on the edge of cloud 4 and sang a song to the sun.
      + It looked down at roof 4, shook out its wings, and flew off to the sea.
  - length: medium
    scene: { place: 1, pose: hold, mood: calm }
    simple: |
      {hero} pulled on string 5.
      [team] {partners} held on to knot 5.
      [else] The wind took knot 5.
      + Cloud 5 was soft and gray.
    rich: |
      {hero} pulled on string 5.
      [team] {partners} held on to knot 5.
      [else] The wind took knot 5.
      Cloud 5 was so soft and gray that it looked like a sheep.
      It went by hill 5 and then came back for one more look.
      + A small bird sat on the edge of cloud 5 and sang a song to the sun.
      + It looked down at roof 5, shook out its wings, and flew off to the sea.
  - length: medium
    scene: { place: 1, pose: hold, mood: calm }
    simple: |
      {hero} pulled on string 6.
      [team] {partners} held on to knot 6.
      [else] The wind took knot 6.
      + Cloud 6 was soft and gray.
    rich: |
      {hero} pulled on string 6.
      [team] {partners} held on to knot 6.
      [else] The wind took knot 6.
      Cloud 6 was so soft and gray that it looked like a sheep.
      It went by hill 6 and then came back for one more look.
      + A small bird sat on the edge of cloud 6 and sang a song to the sun.
      + It looked down at roof 6, shook out its wings, and flew off to the sea.
  - length: long
    scene: { place: 1, pose: hold, mood: calm }
    simple: |
      {hero} pulled on string 7.
      [team] {partners} held on to knot 7.
      [else] The wind took knot 7.
      + Cloud 7 was soft and gray.
    rich: |
      {hero} pulled on string 7.
      [team] {partners} held on to knot 7.
      [else] The wind took knot 7.
      Cloud 7 was so soft and gray that it looked like a sheep.
      It went by hill 7 and then came back for one more look.
      + A small bird sat on the edge of cloud 7 and sang a song to the sun.
      + It looked down at roof 7, shook out its wings, and flew off to the sea.
  - length: long
    scene: { place: 1, pose: hold, mood: calm }
    simple: |
      {hero} pulled on string 8.
      [team] {partners} held on to knot 8.
      [else] The wind took knot 8.
      + Cloud 8 was soft and gray.
    rich: |
      {hero} pulled on string 8.
      [team] {partners} held on to knot 8.
      [else] The wind took knot 8.
      Cloud 8 was so soft and gray that it looked like a sheep.
      It went by hill 8 and then came back for one more look.
      + A small bird sat on the edge of cloud 8 and sang a song to the sun.
      + It looked down at roof 8, shook out its wings, and flew off to the sea.
  - length: long
    scene: { place: 1, pose: hold, mood: calm }
    simple: |
      {hero} pulled on string 9.
      [team] {partners} held on to knot 9.
      [else] The wind took knot 9.
      + Cloud 9 was soft and gray.
    rich: |
      {hero} pulled on string 9.
      [team] {partners} held on to knot 9.
      [else] The wind took knot 9.
      Cloud 9 was so soft and gray that it looked like a sheep.
      It went by hill 9 and then came back for one more look.
      + A small bird sat on the edge of cloud 9 and sang a song to the sun.
      + It looked down at roof 9, shook out its wings, and flew off to the sea.
  - length: long
    scene: { place: 1, pose: hold, mood: calm }
    simple: |
      {hero} pulled on string 10.
      [team] {partners} held on to knot 10.
      [else] The wind took knot 10.
      + Cloud 10 was soft and gray.
    rich: |
      {hero} pulled on string 10.
      [team] {partners} held on to knot 10.
      [else] The wind took knot 10.
      Cloud 10 was so soft and gray that it looked like a sheep.
      It went by hill 10 and then came back for one more look.
      + A small bird sat on the edge of cloud 10 and sang a song to the sun.
      + It looked down at roof 10, shook out its wings, and flew off to the sea.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy }
  simple: |
    {hero} got into bed and pulled up the soft sheets.
    + The moon was out.
    Soon {they} slept, and the night went by.
  rich: |
    {hero} got into bed and pulled the soft sheets all the way up.
    The moon was out, and it lit one side of the room.
    + A cat went by on the wall, on its way home.
    Soon {they} slept, and did not wake until the sun came up.
