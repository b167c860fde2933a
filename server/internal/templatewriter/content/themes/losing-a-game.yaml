young:
  titles: ["{hero} and the Long Slide Down", "{hero}’s Frog Comes Home", "One More Spin for {hero}"]
  slots: { adult: Aunt Bibi, feeling: disappointment, trouble: the frog game, thought: "I never get to win", step: pick up one frog }
  recap:
    premise: "{hero} lost the frog game to Kip, and flipped the board."
    outcome: "{hero} picked up the frogs and told Kip, “Good game.”"
    slots: { step: go back and be a good sport }
  problem:
    scene: { room: living_room, pose: sit, mood: surprised, prop: box }
    simple: |
      {hero} played the frog game with {adult}.
      {their} frog was one hop from the pond.
      Then it slid back, and cousin Kip won.
      + Kip was only three.
    rich: |
      {hero} was playing the frog game with {adult} and little cousin Kip.
      {their} green frog had been in front the whole way.
      It was two hops from the pond, and {they} had a winning dance all planned.
      + The dance had a spin in it and ended with a bow.
      Then the frog landed on the mud slide and went back to the start.
      + Kip, who had been chewing on the rules, spun a six.
      “I win!” said Kip.
  setback:
    scene: { room: living_room, pose: sit, mood: frustrated, prop: box }
    simple: |
      “No fair!” yelled {hero}, and flipped the board.
      Frogs flew all over the room.
      “I don’t want to play now,” said Kip.
      + He had stopped smiling.
    rich: |
      “That doesn’t count!” yelled {hero}, and up went the board.
      It rained frogs all over the living room.
      + One landed in the fern, and one splashed down in a cup of tea.
      Kip had been halfway through his very first cheer.
      He put his arms back down.
      + He had never won anything before, and now he was not sure that he liked it.
      “I don’t want to play with you,” he said.
  low_point:
    scene: { room: living_room, pose: think, mood: sad }
    simple: |
      {hero}’s chin began to shake.
      “{thought},” {they} thought.
      + {they} had been so, so close.
    rich: |
      {hero}’s chin shook, and {their} chest felt stepped on.
      The winning dance was still inside {them}, with no way to get out.
      + {they} had tried so hard, and had even blown on the spinner for luck.
      “{thought},” {they} thought.
      + Losing had felt bad, but having no game at all felt worse.
      The green frog lay on its back by the couch.
  attempt:
    scene: { room: living_room, pose: hold, mood: determined, prop: box }
    simple: |
      {hero} picked up {their} frog.
      It was hard to talk, so the frog did.
      “Good game, Kip, ribbit,” it said.
      + “Sorry I made it rain frogs.”
    rich: |
      {hero} picked up the green frog and dusted it off.
      {they} knew what to say to Kip, but it was too hard to say.
      Maybe it would be easier for a frog.
      + {they} hopped it across the rug and up onto Kip’s knee.
      “Good game, ribbit,” said the frog, in a low and croaky voice.
      + “I am sad that I lost, and I am sorry about the flying.”
      Then the frog asked if Kip would like to finish his cheer.
  resolution:
    scene: { room: living_room, pose: cheer, mood: happy, prop: box }
    simple: |
      In the next game, {adult} won.
      {hero} still did not like to lose.
      + But the board stayed flat.
      So {they} taught Kip a silly losing dance.
    rich: |
      Kip finished his cheer, and then he helped {hero} find the frogs.
      They all played again, and this time {adult} won.
      It still pinched, and {hero} had to sit on {their} hands for a bit.
      + But the board stayed flat, and “good game” came out with hardly any ribbit.
      It seemed a shame to waste a dance, so {they} changed the ending.
      + Now, instead of a bow, it finished with a long, sad slither.
      Soon all three of them were doing the Mud Slide on the rug.
older:
  titles: ["{hero} and the Last Point", "{hero} Comes Back to the Table", "Eleven to Nine for {hero}"]
  slots: { adult: Coach Okoro, feeling: disappointment, trouble: the final match, thought: All that practice was for nothing, step: go and shake hands }
  recap:
    premise: "{hero} had lost the ping-pong final, and had left without shaking hands."
    outcome: "{hero} found the winner and shook his hand, late but for real."
    slots: { trouble: the lost final }
  problem:
    scene: { room: playground, pose: stand, mood: surprised, prop: ball }
    simple: |
      {hero} had trained for months for the ping-pong final.
      {adult} kept score.
      {hero} led by four and still lost.
      + The last ball just nicked the edge.
    rich: |
      {hero} had practiced for the ping-pong final every lunch since fall.
      In the last game, {they} led a boy named Anders by nine to five.
      {they} had already picked out a shelf for the trophy.
      + It was four inches tall and made of plastic, and {they} wanted it badly.
      Then Anders won six points in a row, the last with a wicked spin.
      + The ball touched the table and left sideways, like someone remembering an appointment.
      “That’s the match,” said {adult}, who ran the club.
  setback:
    scene: { room: playground, pose: stand, mood: frustrated, prop: trophy }
    simple: |
      The winner, Anders, held out his hand.
      “You just got lucky,” said {hero}, and left.
      The clapping died out.
      + Two small kids from the club had seen it all.
    rich: |
      Anders came around the table with his hand out.
      “Lucky bounce, and I wasn’t really trying,” said {hero}.
      {they} tossed the paddle at {their} bag and went off to the far bench.
      + It missed the bag, so even that went badly.
      Behind {them}, the clapping thinned out and stopped.
      + The two youngest club members, who copied everything {hero} did, were watching closely.
      Anders looked at his hand and put it in his pocket.
  low_point:
    scene: { room: playground, pose: sit, mood: sad }
    simple: |
      {hero}’s throat burned.
      “{thought},” {they} thought.
      + The last point played over and over.
    rich: |
      {hero}’s throat burned, and {their} arms felt like wet rope.
      The last six points kept playing in {their} head, on a loop.
      + In each replay {they} got there in time, and then the score was still the same.
      “{thought},” {they} thought.
      + The line about not trying was the biggest lie {they} had told all year.
      {they} had never tried so hard at anything.
  attempt:
    scene: { room: playground, pose: wave, mood: determined, prop: ball }
    simple: |
      {hero} went back and held out a hand.
      “I did try, and that was not luck.”
      + It was hard to say.
      “How do you do that spin?” {they} asked.
    rich: |
      {hero} went back over the last few points and noticed something.
      Anders had used the same serve three times, so it could not be luck.
      And if it was not luck, it could be learned.
      + That did not make the trip back across the yard any shorter.
      “I was trying as hard as I could, and you beat me,” {they} said, hand out.
      + Anders studied the hand for a moment before he shook it.
      “Will you show me that serve?” asked {hero}.
  resolution:
    scene: { room: playground, pose: stand, mood: calm, prop: ball }
    simple: |
      It still stung when Anders took the cup.
      But Anders stayed late to show {hero} the spin.
      + {adult} left the net up.
      On try twenty, {hero} hit one back.
    rich: |
      It still stung when {adult} handed over the trophy.
      {hero} clapped anyway, and so the two youngest club members did too.
      Anders said that he had lost in the first round last year, and cried in a closet.
      + He had spent the summer serving at a garage door.
      He sent the spin over, and {hero} missed it nineteen times.
      + By then everyone else had left, and the trophy was holding the spare balls.
      The twentieth one came back over the net.
report:
  summaries:
    - "We read a story in which {hero} came very close to winning {trouble} and then lost. After a stormy first reaction, {hero} went back to the other player and played on."
    - "In today’s story, losing {trouble} really hurt. {hero} did not have to pretend otherwise, and still found a way to be fair to the winner."
  questions:
    - "In the story, how do you think the winner felt before and after the hero came back?"
    - "What is the hardest part of losing for you?"
    - "Who do you like playing with even when you lose? Why?"
    - "What could we say or do at the end of every game in our home?"
  tips:
    - "Play short games of chance with {hero}, so that wins and losses both come often. When you lose, say it aloud: “I wanted that one. Good game.”"
    - "Right after a loss, skip the lesson and the “it’s only a game.” Try “You really wanted it,” and talk about the play later."
