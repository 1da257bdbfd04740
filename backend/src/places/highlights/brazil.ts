export const BRAZIL = `
BR Rio Grande do Sul
  Chuí | town -33.6911 -53.4567 0 1
  Santana do Livramento | town -30.8908 -55.5328 0 1
  Uruguaiana | city -29.7547 -57.0883 0 1
  Pelotas | city -31.7700 -52.3410 0 1
  Passo Fundo | city -28.2628 -52.4067 0 1
  Porto Alegre | city -30.0328 -51.2302 1 1 | cities food | poa
  Gramado | town -29.3786 -50.8739 3 2 | food mountains gaucha
  Canela | town -29.3562 -50.8136 2 1 | waterfalls mountains gaucha
  Bento Gonçalves | city -29.1714 -51.5192 2 2 | wine food gaucha | Vale dos Vinhedos
  Cambará do Sul | town -29.0476 -50.1430 2 2 | parks canyons hiking waterfalls gaucha | Aparados da Serra; Itaimbezinho; Cambará
  Torres | town -29.3353 -49.7269 1 1 | beach
  São Miguel das Missões | town -28.5628 -54.5542 2 1 | history missions
BR Santa Catarina
  Florianópolis | city -27.5967 -48.5492 3 3 | beach surf food | Floripa
  Praia do Rosa | sight -28.125 -48.65 2 2 | beach surf whales
  Bombinhas | town -27.1518 -48.4894 2 2 | beach
  Balneário Camboriú | city -26.99 -48.635 1 1 | beach cities
  Blumenau | city -26.9194 -49.0661 1 1 | food history | Vale Europeu
  Serra do Rio do Rastro | pass -28.395 -49.55 3 0 | roads mountains catarinense | Rio do Rastro
  Urubici | town -28.0150 -49.5917 2 2 | mountains canyons waterfalls hiking roads catarinense
  São Joaquim | town -28.2939 -49.9317 1 1 | wine mountains catarinense
BR Paraná
  Curitiba | city -25.4278 -49.2731 2 2 | cities food
  Morretes | town -25.4769 -48.8344 1 1 | history food roads | Estrada da Graciosa
  Guarapuava | city -25.3905 -51.4654 0 1
  Londrina | city -23.3103 -51.1628 0 1
  Foz do Iguaçu | city -25.5478 -54.5881 3 2 | waterfalls | Foz
  Cataratas do Iguaçu | sight -25.685 -54.435 3 0 | parks waterfalls | en:Iguazu Falls; Cataratas del Iguazú
BR São Paulo
  São Paulo | city -23.5475 -46.6361 2 2 | cities food | Sampa; sp
  Campos do Jordão | town -22.7394 -45.5914 2 2 | mountains roads food mantiqueira
  Maresias | village -23.79 -45.56 1 2 | beach surf costaVerde
  Ubatuba | town -23.4339 -45.0711 2 2 | beach surf costaVerde
  Presidente Prudente | city -22.1256 -51.3889 0 1
  Ribeirão Preto | city -21.1775 -47.8103 0 1
BR Rio de Janeiro
  Rio de Janeiro | city -22.9064 -43.1822 3 3 | cities beach | Rio
  Paraty | town -23.2178 -44.7131 3 2 | history beach costaVerde real
  Angra dos Reis | city -23.0067 -44.3181 1 1 | beach costaVerde
  Petrópolis | city -22.5050 -43.1786 1 1 | history mountains real
  Visconde de Mauá | village -22.33 -44.54 1 2 | waterfalls mountains mantiqueira
  Arraial do Cabo | town -22.9661 -42.0278 2 2 | beach
  Armação dos Búzios | town -22.7469 -41.8817 2 2 | beach | Búzios
BR Minas Gerais
  Belo Horizonte | city -19.9208 -43.9378 1 1 | cities food | bh; Beagá
  Ouro Preto | town -20.3948 -43.5052 3 2 | history food real
  Tiradentes | town -21.1103 -44.1781 2 2 | history food real
  Diamantina | town -18.2469 -43.6035 2 2 | history waterfalls real
  Capitólio | town -20.6153 -46.0500 2 2 | canyons waterfalls lakes
  Serra da Canastra | park -20.2453 -46.3658 2 2 | waterfalls hiking food wildlife | Canastra
  Monte Verde | village -22.8642 -46.0350 1 2 | mountains mantiqueira
  Uberlândia | city -18.9186 -48.2772 0 1
  Governador Valadares | city -18.8511 -41.9494 0 1
  Montes Claros | city -16.7350 -43.8617 0 1
BR Espírito Santo
  Vitória | city -20.3194 -40.3378 1 1 | beach food
  Itaúnas | village -18.42 -39.71 1 2 | beach desert
BR Mato Grosso do Sul
  Bonito | town -21.1211 -56.4819 3 3 | waterfalls wildlife
  Campo Grande | city -20.4428 -54.6464 0 1
  Coxim | town -18.5067 -54.7600 0 1
  Miranda | town -20.2406 -56.3783 2 2 | wildlife pantanal
  Corumbá | city -19.0092 -57.6533 1 1 | wildlife pantanal
BR Mato Grosso
  Poconé | town -16.2567 -56.6228 2 2 | wildlife roads pantanal | Transpantaneira
  Chapada dos Guimarães | town -15.4606 -55.7497 2 2 | parks waterfalls canyons hiking chapadas
  Barra do Garças | town -15.8900 -52.2567 0 1
BR Goiás
  Chapada dos Veadeiros | park -14.1363 -47.5217 3 3 | waterfalls hiking stars chapadas | Veadeiros
  Pirenópolis | town -15.8507 -48.9609 2 2 | history waterfalls
  Jataí | town -17.8794 -51.7217 0 1
  Caldas Novas | town -17.7443 -48.6279 1 2 | springs
BR Distrito Federal
  Brasília | city -15.7797 -47.9297 2 1 | cities | bsb
BR Tocantins
  Palmas | city -10.1675 -48.3277 1 1 | cities
  Jalapão | park -10.5475 -46.4211 3 3 | desert waterfalls roads rough
BR Bahia
  Salvador | city -12.9756 -38.4910 3 3 | cities history beach food
  Praia do Forte | village -12.575 -38.005 1 1 | beach wildlife whales
  Itacaré | town -14.2789 -38.9958 2 2 | beach surf
  Porto Seguro | city -16.4497 -39.0647 2 2 | beach history
  Chapada Diamantina | park -12.5631 -41.3900 3 3 | waterfalls hiking canyons chapadas
  Vitória da Conquista | city -14.8661 -40.8394 0 1
  Barreiras | city -12.1528 -44.9900 0 1
BR Sergipe
  Aracaju | city -10.9111 -37.0717 1 1 | beach
BR Alagoas
  Maceió | city -9.6658 -35.7353 2 2 | beach
  Maragogi | town -9.0122 -35.2225 2 2 | beach
  Piranhas | town -9.6236 -37.7567 1 1 | canyons history | Cânion do Xingó
BR Pernambuco
  Porto de Galinhas | town -8.505 -35.005 2 2 | beach
  Recife | city -8.0539 -34.8811 2 2 | cities history beach
  Petrolina | city -9.3986 -40.5008 0 1
BR Paraíba
  João Pessoa | city -7.1150 -34.8631 1 1 | beach
BR Rio Grande do Norte
  Praia da Pipa | village -6.23 -35.05 2 2 | beach surf | Pipa
  Natal | city -5.7950 -35.2094 2 2 | beach desert
BR Ceará
  Canoa Quebrada | village -4.525 -37.705 1 1 | beach
  Fortaleza | city -3.7172 -38.5431 1 1 | beach cities
  Jericoacoara | village -2.795 -40.51 3 3 | beach desert surf emotions | Jeri
BR Piauí
  Parnaíba | city -2.9047 -41.7767 1 1 | beach wildlife emotions | Delta do Parnaíba
  Serra da Capivara | park -8.8261 -42.4788 2 2 | history canyons
  Teresina | city -5.0892 -42.8019 0 1
BR Maranhão
  Lençóis Maranhenses | park -2.7556 -42.8259 3 3 | desert lakes emotions
  São Luís | city -2.5297 -44.3028 1 1 | history emotions
  Chapada das Mesas | park -7.3356 -47.4622 1 2 | waterfalls chapadas
BR Pará
  Belém | city -1.4558 -48.5044 2 2 | food cities amazon
  Alter do Chão | village -2.5036 -54.9525 2 3 | beach wildlife amazon
BR Amazonas
  Manaus | city -3.1019 -60.0250 2 3 | wildlife cities amazon
  Presidente Figueiredo | town -2.0344 -60.0250 1 2 | waterfalls amazon
BR Roraima
  Boa Vista | city 2.8197 -60.6733 0 1
BR Rondônia
  Vilhena | town -12.7406 -60.1458 0 1
  Porto Velho | city -8.7619 -63.9039 0 1
BR Acre
  Rio Branco | city -9.9747 -67.8100 0 1
`;
