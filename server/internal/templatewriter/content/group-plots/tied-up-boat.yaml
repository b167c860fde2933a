ages: any
best_ages: { min: 4, max: 11 }
gentle: true
structure: voyage
tones: [brave, funny]
needs: [courage, switch, comfort]
topics: [boats, rowing]
title: "The Boat That Would Not Leave"
refrain: Steady as we go
feat: rowed a flying boat
join_in: Everyone rows with pretend oars, forward and back, chanting “Steady as we go.”
departure:
  simple: |
    Then, ding, ding, a boat rang its bell.
    They followed the sound to {land}.
  rich: |
    A ship’s bell rang, and a voice called, “Crew wanted, must have elbows!”
    + That sounded like a job that they could do.
    {hero} followed the bell to {land}, where a flying boat was waiting.
pages:
  - length: short
    scene: { place: 1, pose: wave, mood: happy, companion: worried, prop: map }
    simple: |
      {companion} the {companion.kind} had a flying boat.
      + “It’s my first trip,” {companion.they} said, with a gulp.
      [interest] {team} packed books about {interest}.
      [else] {team} packed the {food}.
      {team} handed out the oars.
    rich: |
      The captain, {a companion.kind} named {companion}, had never once left home.
      “We’re off to see the sunset up close,” {companion.they} said, with a gulp.
      + {companion.they} had been just about to go for three years.
      [interest] {team} loaded the snacks and a chest of books about {interest}.
      [else] {team} loaded the map and a big crate of {food}.
      {team} handed out the oars and found everyone a seat.
      + The boat bobbed in the air, as keen as a dog at a door.
  - length: long
    scene: { place: 1, pose: sit, mood: calm, companion: worried, prop: backpack }
    simple: |
      “Wait, I need my pillow,” said {companion}.
      {team} went and got it.
      + “Wait, I need my other pillow.”
      {team} got that, and the doormat.
    rich: |
      “Wait,” said {companion}, “I can’t go without my pillow.”
      {team} fetched the pillow, and then the pillow’s spare pillow.
      + “Wait,” said {companion}, “what if the sunset has no spoons?”
      {team} went back for the spoons, the lamp, and the doormat.
      Then the captain spent a long time doing something at the back of the boat.
      + “Nothing, just checking,” {companion.they} said, though no one had asked.
  - length: short
    scene: { place: 1, pose: hold, mood: frustrated, companion: worried, prop: rope }
    simple: |
      [brave] {team} rowed hard, but got nowhere.
      [else] {team} rowed and rowed, but got nowhere.
      {team} saw that the boat was tied to a house!
      + The rope had nine big knots.
      “I can’t leave my home,” said {companion}.
    rich: |
      [brave] {team} rowed like a storm, but the boat did not move an inch.
      [else] {team} rowed and rowed, but the view stayed just the same.
      + The same {local} waved goodbye to them eleven times.
      {team} looked over the back and found a rope, pulled tight.
      The other end was tied to {companion}’s house with nine knots.
      “I do want to go,” said the captain, “I just don’t want to leave.”
      + It came out so softly that the oars had to stop to hear it.
  - length: medium
    scene: { place: 1, pose: sit, mood: calm, companion: worried, prop: crayons }
    simple: |
      {team} drew the house, to take along.
      “It’s good,” said {companion}, with a sniff.
      + {companion.they} held it very close.
      “But it does not smell like my house.”
    rich: |
      {team} drew a picture of the house, to take on the trip.
      {team} put in every window, and the dent in the door.
      + It was so like the real thing that {a local} tried to knock.
      {companion} looked at it for a long time, and then gave it a sniff.
      “It’s lovely,” {companion.they} said, “but it doesn’t creak when I come in.”
      + They tried creaking for {companion.them}, but it was not the right creak.
  - length: long
    scene: { place: 1, pose: think, mood: sad, companion: worried, prop: rope }
    simple: |
      “You can cut the rope,” said {companion}.
      + {companion.they} shut both eyes tight.
      {team} looked at that sad face.
      “No, it’s your rope,” said {team}.
    rich: |
      “You had better just cut it,” said {companion}, with both eyes shut.
      {team} looked at the rope, and then at the captain’s face.
      + It was the face of someone waiting for a bandage to come off.
      “It’s your rope,” said {team}, “so it stays until you say.”
      The captain let out a breath, but the sky was already turning pink.
      + The sunset would not wait, for it had other places to be.
  - length: medium
    scene: { place: 1, pose: think, mood: surprised, companion: happy, prop: rope }
    simple: |
      {team} looked back at the house.
      It was not quite where it had been.
      + There was a small skid mark.
      All that rowing had moved it an inch!
    rich: |
      {team} gazed back at the house and noticed something odd.
      The front steps were no longer quite in front of the front door.
      + There was a short, fresh skid mark in the flower bed.
      {team} measured, and all that rowing had moved it one inch.
      A grin started at one end of the boat and spread to the other.
      + If wild rowing could do an inch, what could smooth rowing do?
  - length: short
    scene: { place: 2, pose: hold, mood: determined, companion: happy, prop: rope }
    simple: |
      “Let’s bring your house!” said {team}.
      “{refrain},” called {team}, rowing.
      + The house gave a creak and a hop.
      “{refrain},” they sang, and the house came too!
    rich: |
      “Then don’t leave it,” said {team}, “we can bring it along.”
      “{refrain},” called {team}, and the oars all dipped as one.
      + There was no splashing this time, just long, slow, even strokes.
      “{refrain},” sang the whole crew, and the house rose off the ground.
      It sailed behind them over {place2}, with the porch light on.
      + {companion} looked back at it, and then, for the first time, looked ahead.
  - length: long
    scene: { place: 2, pose: wave, mood: surprised, companion: happy, prop: rope }
    simple: |
      But the house was tied to a clothesline.
      That was tied to the house next door!
      + Soon the whole street was flying.
      {team} waved to the {crowd} in the bath.
    rich: |
      What no one knew was that the house was tied to a clothesline.
      The clothesline was tied to next door, and next door had a hammock.
      + One by one, with a row of soft pops, the whole street took off.
      {team} called back to say sorry to {a local} in the bath.
      “{refrain},” it called, and it started to row with the brush.
      + Before long, there was a mop or a spoon rowing from every window.
  - length: medium
    scene: { place: 3, pose: sit, mood: happy, companion: happy, prop: star }
    simple: |
      They rowed right up to the sunset.
      {team} dipped a hand in the pink.
      + It was as warm as soup.
      “I’m glad I came,” said {companion}.
    rich: |
      High above {place3}, the boat slid right into the sunset.
      {team} trailed a hand in the pink, which was as warm as soup.
      + {team} found that the orange part tasted a bit like peaches.
      {companion} watched it all from {companion.their} own front step, in slippers.
      “I love to travel,” {companion.they} said, “and I can’t think why I waited.”
      + The door gave its same old creak, as if it felt the same way.
  - length: long
    scene: { place: 3, pose: hold, mood: happy, companion: happy, prop: rope }
    simple: |
      Then {companion} undid the knot, just to see.
      {team} rowed {companion.them} once around a star.
      + It was a very short trip.
      And the house was still there after.
    rich: |
      After a while, {companion} undid the nine knots, just to see.
      {team} rowed {companion.them} once around the nearest star.
      + It took two minutes, and the captain only looked back six times.
      When they came around, there was the house, just where they had left it.
      “So it waits for you,” said {companion}, “and no one told me that.”
      + {companion.they} tied it on again for the ride down, but with only one knot.
return:
  simple: |
    {companion} rowed them back, house and all.
  rich: |
    The captain dropped the crew off at their very own door.
    + They all had pink in their hair, and a good ache in their arms.
    “I would ask you to my house,” {companion.they} called, “but I’m taking it out.”
